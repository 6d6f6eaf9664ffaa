import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  createAssignedActivity,
  pickDate,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton } from '@/__tests__/support/app';
import { IN_PROGRESS } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';
import { getLocalToday } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import type { Activity } from '@/domain/records';

const server = setUpTestServer();

async function renderStatusTab(overrides: Partial<Activity> = {}) {
  const { member, activity } = await createAssignedActivity(server, overrides);
  await renderActivityDetail(member, activity);
  return { member, activity };
}

async function saveAndExpect(activity: Activity, expected: Partial<Activity>) {
  await pressButton('Save update');
  await waitFor(async () =>
    expect(await server.planner.getRecord('activity', activity.id)).toMatchObject(expected),
  );
}

function setPercentAsPlanner(activity: Activity, percentComplete: number) {
  return server.planner.updateRecord('activity', activity.id, { ...IN_PROGRESS, percentComplete });
}

describe('status rules', () => {
  it('starts a not-started activity today when a percent is chosen', async () => {
    const { activity } = await renderStatusTab();

    await pressButton('25%');

    await saveAndExpect(activity, {
      status: 'in_progress',
      percentComplete: 25,
      actualStart: getLocalToday(),
    });
  });

  it('steps the percent to the next multiple of 5', async () => {
    await renderStatusTab({ ...IN_PROGRESS, percentComplete: 42 });

    await pressButton('Increase Percent complete');

    expect(await screen.findByDisplayValue('45')).toBeOnTheScreen();
  });

  it('offers to complete at 100%', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);

    await replaceText('Percent complete', '100');
    await pressButton('Mark completed');

    await saveAndExpect(activity, { status: 'completed', remainingHours: 0 });
  });

  it('reopens a completed activity when its percent is lowered', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);
    await chooseOption('Completed');
    await saveAndExpect(activity, { status: 'completed' });

    await pressButton('90%');

    await saveAndExpect(activity, { status: 'in_progress', actualFinish: null, completedAt: null });
  });

  it('derives a duration percent from the remaining duration', async () => {
    const { activity } = await renderStatusTab({ ...IN_PROGRESS, percentCompleteType: 'duration' });

    await pressButton(/^Remaining duration/);
    await replaceText('Remaining duration', '10,0');
    await pressButton('Done');

    await saveAndExpect(activity, { percentComplete: 75, remainingHours: 10 });
  });

  it('gives a milestone one date and no percent', async () => {
    const { activity } = await renderStatusTab({ type: 'milestone', originalDurationHours: 0 });
    expect(screen.queryByLabelText('Percent complete')).toBeNull();

    await pickDate('Actual date', '2021-03-05');

    await saveAndExpect(activity, {
      status: 'completed',
      actualStart: '2021-03-05',
      actualFinish: '2021-03-05',
    });
  });

  it('shows a finish before the start as an error and disables saving', async () => {
    await renderStatusTab(IN_PROGRESS);

    await pickDate('Actual finish', '2021-02-01');

    expect(await screen.findByText('Actual finish is before the actual start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save update' })).toBeDisabled();
  });

  it('does not offer a date after today', async () => {
    await renderStatusTab();

    await pressButton(/^Actual start/);
    await replaceText('Date', addDays(getLocalToday(), 1));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled());
  });
});

describe('the draft', () => {
  it('survives a tab change', async () => {
    await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');

    await openTab('Steps');
    await screen.findByText('No steps');
    await openTab('Status');

    expect(await screen.findByLabelText('Percent complete')).toHaveDisplayValue('60');
  });

  it('is not discarded without asking', async () => {
    await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Percent complete')).toHaveDisplayValue('60');
  });

  it('can be left during a save, which is still confirmed', async () => {
    await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');

    await pressButton('Save update');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /In progress, 60%/ })).toBeOnTheScreen();
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('follows an incoming change while untouched', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);

    await setPercentAsPlanner(activity, 55);

    await screen.findByDisplayValue('55');
    await pressButton('75%');
    await saveAndExpect(activity, { percentComplete: 75 });
  });

  it('keeps its base, so that saving over an incoming change is a conflict', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');
    await setPercentAsPlanner(activity, 55);
    await screen.findByText('Someone else updated this activity');

    await pressButton('Save update');

    await screen.findByText('A change to this activity could not be synced');
    expect((await server.planner.getRecord('activity', activity.id)).percentComplete).toBe(55);
  });

  it('can be replaced by the incoming change', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');
    await setPercentAsPlanner(activity, 55);

    await pressButton('Use theirs');

    expect(await screen.findByDisplayValue('55')).toBeOnTheScreen();
  });
});

describe('when the activity cannot be updated', () => {
  it('locks the status of a summary activity and says why', async () => {
    await renderStatusTab({ type: 'summary' });

    expect(screen.getByText('Summary status is read-only')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Completed' })).toBeDisabled();
  });

  it('locks the form when the license becomes inactive', async () => {
    const { member, activity } = await createAssignedActivity(server);
    await renderActivityDetail(member, activity);
    await server.planner.updateRecord('user', member.user.id, { isLicenseActive: false });

    await pressButton('Star');

    await waitFor(() => expect(screen.getByRole('radio', { name: 'Completed' })).toBeDisabled());
    expect(screen.queryByRole('button', { name: 'Save update' })).toBeNull();
  });

  it('says so when the open activity is deleted, and goes back without asking', async () => {
    const { activity } = await renderStatusTab(IN_PROGRESS);
    await replaceText('Percent complete', '60');

    await server.planner.deleteRecord('activity', activity.id);

    await screen.findByText('This activity is no longer available');
    await pressButton('Go back');
    expect(await screen.findByText(/^No activities assigned/)).toBeOnTheScreen();
  });
});

it('stars the activity from the header', async () => {
  const { member, activity } = await renderStatusTab();

  await pressButton('Star');

  await screen.findByRole('button', { name: 'Remove star' });
  await waitFor(async () =>
    expect(await member.listRecords('star')).toMatchObject([{ activityId: activity.id }]),
  );
});
