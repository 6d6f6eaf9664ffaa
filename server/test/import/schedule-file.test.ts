import { truncateSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  MAX_SCHEDULE_ACTIVITY_COUNT,
  MAX_SCHEDULE_BYTES,
  MAX_TEXT_LENGTH,
} from '../../../domain/limits';
import { readScheduleFile } from '../../src/import/readers/read-schedule-file';
import {
  MSPDI,
  PMXML,
  PUMP_STATION,
  readActivity,
  readSchedule,
  writeScheduleFile,
  XER,
} from './schedule-files';

const CYRILLIC_XER = XER.replace('Pour base slab', 'Сварка');

describe('encoding', () => {
  test('asks for the code page, with the name as it reads in each', async () => {
    const promise = readSchedule(iconv.encode(CYRILLIC_XER, 'windows-1251'));

    await expect(promise).rejects.toMatchObject({
      name: 'AmbiguousEncodingError',
      choices: expect.arrayContaining([
        { encoding: 'windows-1251', label: 'Cyrillic', samples: ['Сварка'] },
      ]),
    });
  });

  test('uses the chosen code page', async () => {
    const bytes = iconv.encode(CYRILLIC_XER, 'windows-1251');

    const activity = await readActivity(bytes, 'A1020', { encoding: 'windows-1251' });

    expect(activity?.name).toBe('Сварка');
  });

  test('does not ask when only text that is not imported depends on the code page', async () => {
    const bytes = iconv.encode(XER.replace('Site week', 'Journée'), 'windows-1252');

    expect(await readSchedule(bytes)).toEqual(await readSchedule(XER));
  });

  test('does not ask because of a byte order mark before a note', async () => {
    const text = XER.replace('Site week', 'Journée').replaceAll('<HTML>', 'ï»¿<HTML>');

    expect(await readSchedule(iconv.encode(text, 'windows-1252'))).toEqual(await readSchedule(XER));
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be'])('recognizes %s', async (encoding) => {
    const bytes = iconv.encode(CYRILLIC_XER, encoding, { addBOM: true });

    expect(await readActivity(bytes, 'A1020')).toMatchObject({ name: 'Сварка' });
  });

  test('follows the declaration of an XML file', async () => {
    const xml = PMXML.replace('UTF-8', 'windows-1251').replace('Pour base slab', 'Сварка');

    const activity = await readActivity(iconv.encode(xml, 'windows-1251'), 'A1020');

    expect(activity?.name).toBe('Сварка');
  });

  test('asks when an XML file that declares UTF-8 was saved in a code page', async () => {
    const bytes = iconv.encode(MSPDI.replace('Lift deck', 'Levée du tablier'), 'windows-1252');

    await expect(readSchedule(bytes)).rejects.toMatchObject({ name: 'AmbiguousEncodingError' });
  });

  test('names an unknown encoding', async () => {
    await expect(readSchedule(XER, { encoding: 'ansi-x' })).rejects.toThrow(/“ansi-x” is unknown/);
  });
});

test.each([
  ['an .mpp file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.mpp.*Save As/],
  ['a ZIP archive or workbook', Buffer.from('504b03041400', 'hex'), /ZIP archive or an Excel/],
  ['a CSV file', 'Activity ID,Name\nA1,Dig', /not a schedule.*Export an XER/],
  ['another kind of XML', '<Project Sdk="Microsoft.NET.Sdk"></Project>', /not a schedule/],
  ['an empty file', '', /empty/],
])('says what to export instead of %s', async (_, content, expectedMessage) => {
  await expect(readSchedule(content)).rejects.toThrow(expectedMessage);
});

describe('limits', () => {
  const createXer = (activityCount: number) =>
    [
      'ERMHDR\n%T\tPROJECT\n%F\tproj_id\tplan_start_date\n%R\t1\t2027-01-04\n%T\tTASK\n%F\tproj_id\ttask_id\ttask_code',
      ...Array.from({ length: activityCount }, (_, index) => `%R\t1\t${index}\tA${index}`),
      '%E',
    ].join('\n');

  test('refuses a file over the size limit', async () => {
    const filePath = writeScheduleFile(XER);
    truncateSync(filePath, MAX_SCHEDULE_BYTES + 1);

    await expect(readScheduleFile(filePath)).rejects.toThrow(/limit of 250 MB/);
  });

  test('reads a file with exactly the maximum number of activities', async () => {
    const { activities } = await readSchedule(createXer(MAX_SCHEDULE_ACTIVITY_COUNT));

    expect(activities).toHaveLength(MAX_SCHEDULE_ACTIVITY_COUNT);
  });

  test.each([
    ['XER', () => createXer(MAX_SCHEDULE_ACTIVITY_COUNT + 1)],
    [
      'P6 XML',
      () =>
        PMXML.replace(
          '<WBS>',
          `${'<Activity></Activity>'.repeat(MAX_SCHEDULE_ACTIVITY_COUNT)}<WBS>`,
        ),
    ],
    [
      'Microsoft Project',
      () =>
        MSPDI.replace('</Tasks>', `${'<Task></Task>'.repeat(MAX_SCHEDULE_ACTIVITY_COUNT)}</Tasks>`),
    ],
  ])('refuses too many activities in %s', async (_, createContent) => {
    await expect(readSchedule(createContent())).rejects.toThrow(/limit of 100,000 activities/);
  });

  test('refuses a note over the text limit, naming its activity', async () => {
    const file = PUMP_STATION.update(
      'TASKMEMO',
      {},
      { task_memo: 'x'.repeat(MAX_TEXT_LENGTH + 1) },
    );

    await expect(readSchedule(file.text)).rejects.toThrow(
      /A1010 is longer than the limit of 100,000/,
    );
  });

  test('does not count an embedded image against the text limit', async () => {
    const task_memo = `<p>See photo</p><img src=data:${'x'.repeat(MAX_TEXT_LENGTH)}>`;

    const schedule = await readSchedule(PUMP_STATION.update('TASKMEMO', {}, { task_memo }).text);

    expect(schedule.notebookTopics[0].body).toBe('See photo');
  });

  test('refuses deeply nested XML', async () => {
    const xml = MSPDI.replace('<Tasks>', '<Tasks>'.repeat(100_000));

    await expect(readSchedule(xml)).rejects.toThrow(/nested too deeply/);
  });
});
