import { describe, expect, test } from 'vitest';
import { MSPDI, PMXML, readActivity, readSchedule, XER } from './schedule-files';

describe('P6 XML', () => {
  test('gives the same schedule as the XER export of the same project', async () => {
    const serializeSchedule = (schedule: object) =>
      JSON.stringify(schedule, (field, value) => (field === 'format' ? undefined : value)).replace(
        /"(projectKey|key)":"[01]"/g,
        '"$1":""',
      );

    const [xmlSchedule, xerSchedule] = await Promise.all([readSchedule(PMXML), readSchedule(XER)]);

    expect(JSON.parse(serializeSchedule(xmlSchedule))).toEqual(
      JSON.parse(serializeSchedule(xerSchedule)),
    );
  });

  test.each([
    ['an external project', 'Project external="true"', 'Project'],
    ['a baseline', 'BaselineProject', 'BaselineProject'],
  ])('skips the activities of %s', async (_, startTag, endTag) => {
    const stub = `<${startTag}><Id>X</Id><Activity><ObjectId>101</ObjectId></Activity></${endTag}>`;

    const schedule = await readSchedule(PMXML.replace('<Project>', `${stub}<Project>`));

    expect(schedule.activities).toHaveLength(6);
    expect(schedule.warnings).toHaveLength(1);
  });

  test('calculates the percent when the file omits it', async () => {
    const xml = PMXML.replace(/<PercentComplete>.*?<\/PercentComplete>/g, '');

    expect(await readActivity(xml, 'A1050')).toMatchObject({ percentComplete: 30 });
  });

  test('refuses a percent on the scale of 100 instead of misreading it', async () => {
    const xml = PMXML.replace('>0.25<', '>25<');

    await expect(readSchedule(xml)).rejects.toThrow(/PercentComplete is “25”/);
  });

  test('drops characters that XML forbids', async () => {
    const xml = PMXML.replace('Pour base slab', 'Pour\u000B base&#x0; slab&#31;');

    expect(await readActivity(xml, 'A1020')).toMatchObject({ name: 'Pour base slab' });
  });

  test('ignores namespace prefixes', async () => {
    const xml = PMXML.replace(/<(\/?)(?=[A-Z])/g, '<$1p6:');

    expect(await readSchedule(xml)).toEqual(await readSchedule(PMXML));
  });
});

describe('Microsoft Project XML', () => {
  test('builds the WBS from the outline, across a null task', async () => {
    const { wbsNodes, activities } = await readSchedule(MSPDI);

    expect(wbsNodes).toMatchObject([{ key: '1', name: 'Foundations', parentKey: null }]);
    expect(activities.map(({ name, wbsKey }) => [name, wbsKey])).toEqual([
      ['Drive piles', '1'],
      ['Cast pile caps', '1'],
      ['Lift deck', null],
      ['Bridge open', null],
    ]);
  });

  test('derives the status from the progress', async () => {
    expect(await readActivity(MSPDI, '2')).toMatchObject({
      status: 'in_progress',
      percentComplete: 50,
      remainingHours: 20,
      totalFloatHours: 7.5,
    });
  });

  test('converts a lag in tenths of a minute or in percent to hours', async () => {
    const { relationships } = await readSchedule(MSPDI);

    expect(relationships).toMatchObject([
      { type: 'SS', lagHours: 10 },
      { type: 'FS', lagHours: -2 },
    ]);
  });

  test('warns about a summary task’s relationship and an unassigned assignment', async () => {
    const { warnings } = await readSchedule(MSPDI);

    expect(warnings).toEqual([
      expect.stringContaining('Skipped relationships with a summary task'),
      expect.stringContaining('Skipped assignments without a resource'),
    ]);
  });

  test('reads custom fields by their type, and keeps a numeric text as text', async () => {
    const { udfDefs, udfValues } = await readSchedule(MSPDI);

    expect(udfDefs.map(({ type }) => type)).toEqual(['text', 'bool', 'number']);
    expect(udfValues.map(({ value }) => value)).toEqual(['00100', 'true', '1250.5']);
  });

  test('resolves a custom field’s value in its lookup table', async () => {
    const guid = '11111111-2222-3333-4444-555555555555';
    const xml = MSPDI.replace('<Value>S</Value>', `$&<FieldGUID>${guid}</FieldGUID>`).replace(
      '<Value>00100</Value>',
      `<Value>2</Value><ValueGUID>${guid}</ValueGUID>`,
    );

    const { udfValues } = await readSchedule(xml);

    expect(udfValues[0].value).toBe('S');
  });

  test('skips a custom field value that does not fit its type, with a warning', async () => {
    const { udfValues, warnings } = await readSchedule(MSPDI.replace('125050', '#ERROR'));

    expect(udfValues).toHaveLength(2);
    expect(warnings).toContainEqual(
      expect.stringMatching(/do not fit their type: 1 \(Allowance\)/),
    );
  });

  test('reads outline codes', async () => {
    const { codeTypes, activityCodes } = await readSchedule(MSPDI);

    expect(codeTypes).toMatchObject([
      { name: 'Bank', values: ['N - North bank', 'S - South bank'] },
    ]);
    expect(activityCodes).toMatchObject([{ activityKey: '2', value: 'N - North bank' }]);
  });

  test('keeps a note as plain text', async () => {
    const { notebookTopics } = await readSchedule(MSPDI);

    expect(notebookTopics[0].body).toBe('Keep <b> marks visible');
  });
});

test('expands no entity', async () => {
  const xml = MSPDI.replace(
    '<Project',
    '<!DOCTYPE Project [<!ENTITY name "Expanded">]><Project',
  ).replace('Drive piles', '&name;');

  await expect(readSchedule(xml)).rejects.toThrow(/^Line \d+: .*undefined entity/);
});

test.each([
  ['P6', PMXML],
  ['Microsoft Project', MSPDI],
])('refuses a truncated %s file', async (_, xml) => {
  await expect(readSchedule(xml.slice(0, xml.length / 2))).rejects.toThrow(/incomplete/);
});
