import { beforeEach, describe, expect, test } from 'vitest';
import { StalePreviewError } from '../../src/import/apply-import';
import { NEW_PROJECT } from '../../src/import/merge/match-projects';
import { buildAssignment, buildAttachmentFields, buildTimeEntry } from '../sync/support/factories';
import { createUserDevice } from '../sync/support/site';
import { HALF_DONE, useImportFixture } from './import-fixture';
import { PMXML, PUMP_STATION } from './schedule-files';

const fixture = useImportFixture();
const { importFile, previewFile, editRecord, createRecord, findActivity, findRecord, listRecords } =
  fixture;

const QUARTER_DONE_FILE = PUMP_STATION.updateActivity('A1020', {
  status_code: 'TK_Active',
  act_start_date: '2027-01-12 07:00',
  remain_drtn_hr_cnt: 30,
});
const NO_CHANGES = {
  added: { count: 0 },
  changed: { count: 0 },
  removed: { count: 0 },
  conflicts: { count: 0 },
};

const reportHalfDone = () => editRecord('activity', { code: 'A1020' }, HALF_DONE);

beforeEach(() => importFile(PUMP_STATION));

test.each([
  ['the identical file', PUMP_STATION],
  ['the same schedule as P6 XML', PMXML],
])('%s writes no record', async (_, file) => {
  const sequence = await fixture.getLastSequence();

  expect(await importFile(file)).toMatchObject(NO_CHANGES);
  expect(await fixture.getLastSequence()).toBe(sequence);
});

describe('progress', () => {
  test('keeps field progress that the file has not changed', async () => {
    await reportHalfDone();

    expect(await importFile(PUMP_STATION)).toMatchObject(NO_CHANGES);
    expect(await findActivity('A1020')).toMatchObject({ ...HALF_DONE, version: 2 });
    expect(await listRecords('activity')).toHaveLength(6);
  });

  test('takes progress that only the file changed, as a new version', async () => {
    await importFile(QUARTER_DONE_FILE);

    expect(await findActivity('A1020')).toMatchObject({ percentComplete: 25, version: 2 });
  });

  test('keeps the field’s progress where both changed, and lists the conflict', async () => {
    await reportHalfDone();

    const { conflicts } = await importFile(QUARTER_DONE_FILE);

    expect(await findActivity('A1020')).toMatchObject(HALF_DONE);
    expect(conflicts.items).toMatchObject([
      {
        activity: { code: 'A1020', wbsName: 'Wet well' },
        appValue: 'In progress · 50% · 20 h left · started 11 Jan 2027',
        fileValue: 'In progress · 25% · 30 h left · started 12 Jan 2027',
      },
    ]);
  });

  test('takes the file’s progress where the planner chose it', async () => {
    await reportHalfDone();
    const { key, fingerprint, conflicts } = await previewFile(QUARTER_DONE_FILE);

    await importFile(QUARTER_DONE_FILE, {
      fileWins: [conflicts.items[0].id],
      fingerprints: { [key]: fingerprint },
    });

    expect(await findActivity('A1020')).toMatchObject({
      percentComplete: 25,
      actualStart: '2027-01-12',
    });
  });

  test('sees no conflict when the file returns the field’s own progress', async () => {
    await reportHalfDone();
    const values = { act_start_date: '2027-01-11 07:00', remain_drtn_hr_cnt: 20 };

    expect(await importFile(QUARTER_DONE_FILE.updateActivity('A1020', values))).toMatchObject(
      NO_CHANGES,
    );
  });

  test('does not let a file with an earlier data date undo progress', async () => {
    await importFile(
      QUARTER_DONE_FILE.update('PROJECT', {}, { last_recalc_date: '2027-01-13 07:00' }),
    );

    const result = await importFile(PUMP_STATION);

    expect(result).toMatchObject({ isFileOlder: true, conflicts: { count: 1 } });
    expect(await findActivity('A1020')).toMatchObject({ percentComplete: 25 });
  });
});

test('takes names and planned dates from the file without a new version', async () => {
  await importFile(
    PUMP_STATION.updateActivity('A1020', {
      task_name: 'Pour slab',
      target_end_date: '2027-01-20 15:30',
    }),
  );

  expect(await findActivity('A1020')).toMatchObject({
    name: 'Pour slab',
    plannedFinish: '2027-01-20',
    version: 1,
  });
});

test('keeps a location that was added in the app', async () => {
  await editRecord('activity', { code: 'A1020' }, { locationText: 'Gate 2', lat: 1, lon: 2 });

  await importFile(QUARTER_DONE_FILE);

  expect(await findActivity('A1020')).toMatchObject({ locationText: 'Gate 2', lat: 1 });
});

describe('matching', () => {
  test('follows the GUID through a new activity ID, so photos and hours stay attached', async () => {
    const { id } = await findActivity('A1000');
    const planner = await createUserDevice(fixture.server, 'planner');
    const [, entry] = await planner.applyAll([
      buildAssignment(id, planner.user.resourceId),
      buildTimeEntry(planner.user, id, 8),
    ]);
    const photo = await createRecord('attachment', buildAttachmentFields(id, planner.user));

    await importFile(PUMP_STATION.updateActivity('A1000', { task_code: 'B1000' }));

    expect(await listRecords('activity')).toHaveLength(6);
    expect(await findActivity('B1000')).toMatchObject({ id, isDeleted: false });
    expect(await planner.pullRecord('attachment', photo.id)).toEqual(photo);
    expect(await planner.pullRecord('timeEntry', entry.id)).toEqual(entry);
  });

  test('follows the GUIDs when two activities swap IDs', async () => {
    const { id } = await findActivity('A1020');

    await importFile(
      PUMP_STATION.updateActivity('A1020', { task_code: 'A1030' }).update(
        'TASK',
        { task_id: 104 },
        { task_code: 'A1020' },
      ),
    );

    expect(await findActivity('A1030')).toMatchObject({ id, name: 'Pour base slab' });
  });

  test('falls back to IDs and codes when the file has no GUIDs', async () => {
    const file = ['PROJECT', 'PROJWBS', 'TASK', 'RSRC'].reduce(
      (current, table) => current.update(table, {}, { guid: '' }),
      PUMP_STATION,
    );

    expect(await importFile(file)).toMatchObject({ ...NO_CHANGES, hasStructureChanges: false });
  });

  test('adopts an activity that was made in the app with the same ID', async () => {
    const { id } = await createRecord('activity', {
      ...(await findActivity('A1020')),
      ...HALF_DONE,
      code: 'A1025',
    });

    await importFile(PUMP_STATION.addActivity({ task_id: 107, task_code: 'A1025' }));

    expect(await findActivity('A1025')).toMatchObject({
      id,
      name: 'Backfill',
      percentComplete: 50,
    });
  });

  test('updates the project that the planner names, whatever the file’s code', async () => {
    const { id } = await findRecord('project');
    const copy = PUMP_STATION.update('PROJECT', {}, { proj_short_name: 'PS-100-U2', guid: '' });

    await importFile(copy, { targets: { 1: id } });

    expect(await listRecords('project')).toMatchObject([{ id, code: 'PS-100-U2' }]);
  });

  test('creates a second project when the planner asks for one', async () => {
    await importFile(PUMP_STATION, { targets: { 1: NEW_PROJECT } });

    expect(await listRecords('activity')).toHaveLength(12);
  });
});

describe('activities missing from the file', () => {
  const FILE_WITHOUT_EXCAVATION = PUMP_STATION.remove('TASK', { task_code: 'A1010' });

  test('are hidden, and lose their relationships', async () => {
    const { removed } = await importFile(FILE_WITHOUT_EXCAVATION);

    expect(removed.items).toMatchObject([{ code: 'A1010' }]);
    expect(await findActivity('A1010')).toMatchObject({ isDeleted: true });
    expect(await listRecords('relationship')).toHaveLength(2);
  });

  test('come back with their field progress and child records', async () => {
    const { id } = await editRecord('activity', { code: 'A1010' }, { percentComplete: 70 });
    await editRecord('step', { name: 'Dig to formation' }, { percent: 40 });
    await importFile(FILE_WITHOUT_EXCAVATION);

    await importFile(PUMP_STATION);

    expect(await findActivity('A1010')).toMatchObject({
      id,
      isDeleted: false,
      percentComplete: 70,
    });
    expect(await findRecord('step', { percent: 40 })).toMatchObject({ isDeleted: false });
    expect(await listRecords('relationship')).toHaveLength(4);
  });

  test('stay, with their WBS node, when they were made in the app', async () => {
    await createRecord('activity', { ...(await findActivity('A1030')), code: 'X1' });

    await importFile(PUMP_STATION.remove('TASK', { wbs_id: 13 }).remove('PROJWBS', { wbs_id: 13 }));

    expect(await findActivity('X1')).toMatchObject({ isDeleted: false });
    expect(await findRecord('wbsNode', { name: 'Mechanical' })).toMatchObject({ isDeleted: false });
  });
});

describe('applying a preview', () => {
  test('stops when a new conflict has arisen since', async () => {
    const { key, fingerprint } = await previewFile(QUARTER_DONE_FILE);
    await reportHalfDone();

    const promise = importFile(QUARTER_DONE_FILE, {
      fileWins: 'all',
      fingerprints: { [key]: fingerprint },
    });

    await expect(promise).rejects.toThrow(StalePreviewError);
    expect(await findActivity('A1020')).toMatchObject(HALF_DONE);
  });

  test('proceeds when the field has only edited what the file does not change', async () => {
    const { key, fingerprint } = await previewFile(QUARTER_DONE_FILE);
    await editRecord('activity', { code: 'A1010' }, { percentComplete: 70 });

    await importFile(QUARTER_DONE_FILE, { fingerprints: { [key]: fingerprint } });

    expect(await findActivity('A1020')).toMatchObject({ percentComplete: 25 });
  });
});
