import { fireEvent, screen } from '@testing-library/react-native';

import { chooseFilter, waitForRows } from '@/__tests__/support/activity-list';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import {
  buildCompletedProgress,
  buildStartedProgress,
  LocalSchedule,
  planDays,
} from '@/__tests__/support/local-schedule';
import type { Activity } from '@/domain/records';
import * as listQueries from '@/store/queries/activity-list';

async function renderList(activities: Partial<Activity>[]) {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities(activities);
  await schedule.renderApp();
}

function findRow(pattern: RegExp) {
  return screen.findByRole('button', { name: pattern });
}

afterEach(() => jest.restoreAllMocks());

describe('quick update', () => {
  test('the status tag starts an activity', async () => {
    await renderList([{ name: 'Pour slab', code: 'A1' }]);

    await pressButton('Quick update A1');
    await pressButton('Start');

    expect(await findRow(/^Pour slab.*In progress/)).toBeOnTheScreen();
  });

  test('an accessibility action completes an activity, and Undo restores its percent', async () => {
    await renderList([{ name: 'Pour slab', ...buildStartedProgress(2) }]);

    fireEvent(await findRow(/^Pour slab/), 'accessibilityAction', {
      nativeEvent: { actionName: 'completed' },
    });
    await waitForRows([]);
    await pressButton('Undo');

    expect(await findRow(/^Pour slab.*In progress, 40%/)).toBeOnTheScreen();
  });

  test.each([
    ['task', ['Start', 'Complete']],
    ['milestone', ['Complete']],
    ['summary', []],
  ] as const)('a %s offers %j', async (type, expectedLabels) => {
    await renderList([{ name: 'Pour slab', type }]);

    const row = await findRow(/^Pour slab/);

    expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('filters', () => {
  test('Clear filters brings the list back after a search without matches', async () => {
    await renderList([{ name: 'Pour slab' }]);
    await user.paste(await screen.findByLabelText('Search name, ID or WBS'), 'scaffold');
    await screen.findByText('No activities match.');

    await pressButton('Clear filters');

    await waitForRows(['Pour slab']);
  });

  test('a search without matches names the view that has some', async () => {
    await renderList([
      { name: 'Pour slab' },
      { name: 'Drive piles', ...planDays(-30, -25), ...buildCompletedProgress(25) },
    ]);

    await user.paste(await screen.findByLabelText('Search name, ID or WBS'), 'piles');

    expect(await screen.findByText('There are matches under Completed.')).toBeOnTheScreen();
  });

  test('the status Completed moves to the Completed view', async () => {
    await renderList([
      { name: 'Pour slab' },
      { name: 'Drive piles', ...buildCompletedProgress(3) },
    ]);

    await chooseFilter('Status', 'Completed');

    await waitForRows(['Drive piles']);
    expect(screen.getByRole('tab', { name: 'Completed 1' })).toBeSelected();
  });

  test('the filters in effect are named, and Clear all removes them', async () => {
    await renderList([{ name: 'Pour slab' }]);
    await chooseFilter('Due', 'Overdue');
    await pressButton('Starred');
    await screen.findByText('Filtered by Starred · Overdue');

    await pressButton('Clear all');

    await waitForRows(['Pour slab']);
  });

  test('choosing a project clears the WBS filter', async () => {
    const schedule = await LocalSchedule.open();
    await schedule.addActivities([
      { name: 'Pour slab', wbsId: await schedule.addWbsNode('Wet well') },
    ]);
    await schedule.addActivities([{ name: 'Open turbine' }], await schedule.addProject('Outage'));
    await schedule.renderApp();
    await chooseFilter('WBS', /^Wet well/);
    await waitForRows(['Pour slab']);

    await chooseFilter('Project', /^Outage/);

    await waitForRows(['Open turbine']);
  });
});

test('a look-ahead row opens its activity', async () => {
  await renderList([{ name: 'Pour slab' }, { name: 'Pave yard', ...planDays(40, 45) }]);
  await openTab('Look-ahead');
  await waitForRows(['Pour slab']);

  await pressButton(/^Pour slab/);

  expect(await screen.findByRole('tab', { name: 'Steps' })).toBeOnTheScreen();
});

test('a failed read shows its cause and can be tried again', async () => {
  const spy = jest
    .spyOn(listQueries, 'getActivityList')
    .mockRejectedValue(new Error('disk I/O error'));
  await renderList([{ name: 'Pour slab' }]);
  await screen.findByText('disk I/O error');
  spy.mockRestore();

  await pressButton('Try again');

  await waitForRows(['Pour slab']);
});
