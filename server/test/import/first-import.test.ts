import { expect, test } from 'vitest';
import { ENTITIES } from '../../../domain/entities';
import { validateProgress } from '../../../domain/progress';
import { recordSchemas } from '../../src/sync/record-schemas';
import { useImportFixture } from './import-fixture';
import { MSPDI, PUMP_STATION } from './schedule-files';

const { importFile, previewFile, findActivity, findRecord, listRecords, getLastSequence } =
  useImportFixture();

const TWO_PROJECTS = PUMP_STATION.add('PROJECT', {
  proj_id: 2,
  proj_short_name: 'PIPE',
  export_flag: 'Y',
})
  .addActivity({ task_id: 201, proj_id: 2, wbs_id: '', task_code: 'A1000', task_name: 'Lay main' })
  .add('TASKPRED', { task_id: 104, pred_task_id: 201, pred_type: 'PR_FS' });

test('stores an activity with its WBS node, resource and location', async () => {
  await importFile(PUMP_STATION);

  expect(await findActivity('A1010')).toMatchObject({
    name: 'Excavate wet well',
    wbsId: (await findRecord('wbsNode', { name: 'Wet well' })).id,
    primaryResourceId: (await findRecord('resource', { name: 'Civil crew' })).id,
    plannedStart: '2026-12-22',
    plannedFinishTime: '15:30',
    percentComplete: 25,
    locationText: 'North gate, Riverside',
    lat: 33.9806,
  });
});

test('writes records that the API can describe', async () => {
  await importFile(PUMP_STATION);
  await importFile(MSPDI);

  for (const entity of ENTITIES) {
    for (const record of await listRecords(entity)) {
      expect(recordSchemas[entity].parse(record)).toEqual(record);
    }
  }
});

test('dates a completed activity at the end of its finish day', async () => {
  await importFile(PUMP_STATION);

  expect(await findActivity('A1000')).toMatchObject({ completedAt: '2026-12-21T23:59:59.999Z' });
});

test('fills in the actual start that a finished milestone lacks', async () => {
  await importFile(
    PUMP_STATION.updateActivity('A1040', {
      status_code: 'TK_Complete',
      act_end_date: '2027-01-29 15:30',
    }),
  );

  expect(validateProgress(await findActivity('A1040'))).toBeNull();
});

test('orders steps by their sequence numbers', async () => {
  await importFile(PUMP_STATION);

  expect(await findRecord('step', { seq: 0 })).toMatchObject({ name: 'Set out', completed: true });
});

test('keeps both assignments of a resource that is assigned twice', async () => {
  await importFile(PUMP_STATION.add('TASKRSRC', { task_id: 103, rsrc_id: 21, remain_qty: 8 }));

  expect(await listRecords('assignment')).toHaveLength(4);
});

test('links two imported projects', async () => {
  await importFile(TWO_PROJECTS);

  expect(await listRecords('relationship')).toHaveLength(5);
});

test('imports only the chosen project', async () => {
  await importFile(TWO_PROJECTS, { projectKeys: ['2'] });

  expect(await listRecords('activity')).toMatchObject([{ name: 'Lay main' }]);
});

test('keeps a relationship from a project that the next import leaves out', async () => {
  await importFile(TWO_PROJECTS);

  await importFile(PUMP_STATION);

  expect(await listRecords('relationship')).toHaveLength(5);
});

test('a preview writes nothing', async () => {
  const sequence = await getLastSequence();

  const preview = await previewFile(PUMP_STATION);

  expect(preview).toMatchObject({ target: null, added: { count: 6 } });
  expect(await getLastSequence()).toBe(sequence);
});

test('a failure after the last write leaves nothing behind', async () => {
  const beforeCommit = () => Promise.reject(new Error('Disk full'));

  await expect(importFile(PUMP_STATION, { beforeCommit })).rejects.toThrow('Disk full');

  expect(await listRecords('activity')).toEqual([]);
});

test('two simultaneous imports of one file create one project', async () => {
  await Promise.all([importFile(PUMP_STATION), importFile(PUMP_STATION)]);

  expect(await listRecords('activity')).toHaveLength(6);
});
