import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  createAssignedActivity,
  pickDate,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation } from '@/dev/stack';
import type { UdfType } from '@/domain/records';

const server = setUpTestServer();

async function renderDetailsTab() {
  const { member, activity } = await createAssignedActivity(server);
  await renderActivityDetail(member, activity);
  await openTab('Details');
  return member;
}

beforeAll(async () => {
  const udfTypes: UdfType[] = ['text', 'number', 'date', 'bool'];
  await server.planner.applyChanges([
    buildCreation('codeType', { name: 'Shift', values: ['Day', 'Night'] }),
    ...udfTypes.map((type) => buildCreation('udfDef', { name: `Field ${type}`, type })),
  ]);
});

async function typeUdfValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}:`));
  await replaceText('Value', value);
  await pressButton('Save');
}

it('sets a code again after it was cleared', async () => {
  const member = await renderDetailsTab();
  await pressButton('Shift: Not set');
  await chooseOption('Day');
  await waitFor(async () => expect(await member.listRecords('activityCode')).toHaveLength(1));
  await pressButton('Clear Shift');
  await waitFor(async () => expect(await member.listRecords('activityCode')).toEqual([]));

  await pressButton('Shift: Not set');
  await chooseOption('Night');

  await waitFor(async () =>
    expect(await member.listRecords('activityCode')).toMatchObject([{ value: 'Night' }]),
  );
});

it.each([
  ['text', "O'Neil 100%", () => typeUdfValue('Field text', " O'Neil 100% ")],
  ['number', '86.5', () => typeUdfValue('Field number', '86,5')],
  ['date', '2027-03-08', () => pickDate('Field date', '2027-03-08')],
  [
    'bool',
    'true',
    async () => user.press(await screen.findByRole('switch', { name: 'Field bool' })),
  ],
])('stores a %s field as %s', async (_, value, enterValue) => {
  const member = await renderDetailsTab();

  await enterValue();

  await waitFor(async () =>
    expect(await member.listRecords('udfValue')).toMatchObject([{ value }]),
  );
});

it('folds the unset fields away when there are many', async () => {
  const extraField = await server.planner.createRecord(
    buildCreation('udfDef', { name: 'Crew', type: 'text' }),
  );
  await renderDetailsTab();

  await pressButton('Show 5 not set');

  expect(await screen.findByRole('button', { name: 'Crew: Not set' })).toBeOnTheScreen();
  await server.planner.deleteRecord('udfDef', extraField.id);
});

it('keeps text that is not a number for correction', async () => {
  await renderDetailsTab();

  await typeUdfValue('Field number', '12 m3');

  expect(await screen.findByText('Enter a number, like 12 or 86.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('12 m3');
});
