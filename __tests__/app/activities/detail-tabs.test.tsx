import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  createAssignedActivity,
  pickDate,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton, setOnline, user } from '@/__tests__/support/app';
import { COMPLETED, IN_PROGRESS } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation, createActivity, createStep } from '@/dev/stack';
import type { Activity, Relationship, Step, UdfType } from '@/domain/records';

const server = setUpTestServer();

describe('Steps', () => {
  async function renderStepsTab(...stepOverrides: Partial<Step>[]) {
    const { member, activity } = await createAssignedActivity(server);
    for (const overrides of stepOverrides) {
      await createStep(server.planner, activity, overrides);
    }
    await renderActivityDetail(member, activity);
    await openTab('Steps');
    return member;
  }

  it('completes a step with its checkbox', async () => {
    const member = await renderStepsTab({ name: 'Set forms' });

    await user.press(await screen.findByRole('checkbox', { name: 'Set forms', checked: false }));

    await screen.findByRole('checkbox', { name: 'Set forms', checked: true });
    await waitFor(async () =>
      expect(await member.listRecords('step')).toMatchObject([{ percent: 100, completed: true }]),
    );
  });

  it('restores the percent of a step with Undo', async () => {
    const member = await renderStepsTab({ name: 'Set forms', percent: 50 });
    await user.press(await screen.findByRole('checkbox', { name: 'Set forms' }));
    await waitFor(async () =>
      expect(await member.listRecords('step')).toMatchObject([{ percent: 100 }]),
    );

    await pressButton('Undo');

    await waitFor(async () =>
      expect(await member.listRecords('step')).toMatchObject([{ percent: 50 }]),
    );
  });

  it('shows the description in Step Details', async () => {
    await renderStepsTab({ name: 'Set forms', description: 'Tie every 300 mm.' });

    await pressButton(/Set forms/);

    expect(await screen.findByText('Tie every 300 mm.')).toBeOnTheScreen();
  });

  it('saves a percent in Step Details and returns to the list', async () => {
    const member = await renderStepsTab({ name: 'Set forms' });

    await pressButton(/Set forms/);
    await replaceText('Step percent', '35%');
    await pressButton('Save step');

    expect(await screen.findByLabelText('35 % 0 of 1 step done')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await member.listRecords('step')).toMatchObject([{ percent: 35 }]),
    );
  });

  it('offers the weighted total as the activity’s progress', async () => {
    await renderStepsTab({ weight: 3, percent: 100, completed: true }, { weight: 1 });

    await pressButton('Use as progress');

    expect(await screen.findByLabelText('Percent complete')).toHaveDisplayValue('75');
  });
});

describe('Details', () => {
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
});

describe('Related', () => {
  async function renderWithPredecessor(
    overrides: Partial<Activity>,
    link: Partial<Relationship> = {},
  ) {
    const { member, activity } = await createAssignedActivity(server);
    const predecessor = await createActivity(server.planner, server.project, {
      name: 'Excavate',
      ...overrides,
    });
    const ends = { predecessorId: predecessor.id, successorId: activity.id };
    await server.planner.applyChanges([
      buildCreation('relationship', { ...ends, type: 'FS', lagHours: 0, ...link }),
    ]);
    await renderActivityDetail(member, activity);
  }

  it('shows the link type and the lag', async () => {
    await renderWithPredecessor({}, { type: 'SS', lagHours: 16 });

    await openTab('Related');

    expect(await screen.findByText('Start to start · 16 h lag')).toBeOnTheScreen();
  });

  it('opens an activity of someone else read-only', async () => {
    await renderWithPredecessor(IN_PROGRESS);
    await openTab('Related');

    await pressButton(/Excavate/);

    await screen.findByText('Read-only: you are not assigned');
    expect(screen.getByRole('radio', { name: 'Completed' })).toBeDisabled();
  });

  it('names an unfinished predecessor without blocking an update', async () => {
    await renderWithPredecessor(IN_PROGRESS);
    expect(screen.getByRole('button', { name: /Excavate/ })).toHaveTextContent(/To finish/);

    await chooseOption('In progress');
    await pressButton('Save update');

    await waitFor(() => expect(screen.queryByText('Waiting on')).toBeNull());
  });

  it('is ready once the predecessor is completed', async () => {
    await renderWithPredecessor(COMPLETED);

    expect(screen.getByText('Ready to start')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('shows who changed what', async () => {
    const { member, activity } = await createAssignedActivity(server, IN_PROGRESS);
    await renderActivityDetail(member, activity);
    await pressButton('75%');
    await pressButton('Save update');

    await openTab('History');

    expect(await screen.findByText('Percent complete: 40% → 75%')).toBeOnTheScreen();
    expect(screen.getByText(/^Maria Ortiz · /)).toBeOnTheScreen();
  });

  it('loads older changes on request', async () => {
    const { member, activity } = await createAssignedActivity(server, IN_PROGRESS);
    for (let percentComplete = 41; percentComplete <= 90; percentComplete++) {
      await member.updateRecord('activity', activity.id, { ...IN_PROGRESS, percentComplete });
    }
    await renderActivityDetail(member, activity);
    await openTab('History');

    await pressButton('Show older changes');

    expect(await screen.findByText('Added the activity')).toBeOnTheScreen();
  });

  it('says that it needs a connection, and loads when that returns', async () => {
    const { member, activity } = await createAssignedActivity(server);
    const services = await renderActivityDetail(member, activity);
    await setOnline(services, false);
    await openTab('History');
    await screen.findByText('History needs a connection');

    await setOnline(services, true);

    expect(await screen.findByText('Added the activity')).toBeOnTheScreen();
  });
});
