import { openDemoDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { appendCodeValues } from '@/components/planner/definitions/code-values';
import {
  deleteCodeType,
  deleteUdfDef,
  saveCodeType,
  saveUdfDef,
} from '@/store/mutations/definitions';
import { listCodeTypes, listUdfDefs } from '@/store/queries/definitions';

let device, shift, permit;

beforeEach(async () => {
  device = await openDemoDevice();
  await device.runMutation(saveCodeType, { fields: { name: 'Shift', values: ['Day', 'Night'] } });
  await device.runMutation(saveUdfDef, { fields: { name: 'Permit', type: 'text' } });
  [shift] = await device.runQuery(listCodeTypes);
  [permit] = await device.runQuery(listUdfDefs);
  const planning = new Planning(device);
  const project = await planning.addProject();
  for (const permitNumber of ['418', 'CS-7']) {
    await planning.addActivity(project, {
      codes: { [shift.id]: 'Day' },
      udfs: { [permit.id]: permitNumber },
    });
  }
});

it('removes a code value that no activity has', async () => {
  await device.runMutation(saveCodeType, {
    original: shift,
    fields: { name: 'Shift', values: ['Day'] },
  });

  expect(await device.runQuery(listCodeTypes)).toMatchObject([{ values: ['Day'] }]);
});

it('refuses to remove a used code value, with the count', async () => {
  const input = { original: shift, fields: { name: 'Shift', values: ['Night'] } };

  await expect(device.runMutation(saveCodeType, input)).rejects.toThrow('2 activities have');
});

it('refuses a field type that a stored value does not fit, with the count', async () => {
  const input = { original: permit, fields: { name: 'Permit', type: 'number' } };

  await expect(device.runMutation(saveUdfDef, input)).rejects.toThrow('1 activity has');
});

it('refuses to delete a used code type', async () => {
  await expect(device.runMutation(deleteCodeType, shift.id)).rejects.toThrow('2 activities have');
});

it('refuses to delete a used field', async () => {
  await expect(device.runMutation(deleteUdfDef, permit.id)).rejects.toThrow('2 activities have');
});

it('adds pasted code values without blanks or repeats', () => {
  expect(appendCodeValues(['Day'], ' Night \r\n\r\nday\nNight\nWeekend\n')).toEqual([
    'Day',
    'Night',
    'Weekend',
  ]);
});
