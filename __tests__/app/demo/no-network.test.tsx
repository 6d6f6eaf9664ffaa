import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { io } from 'socket.io-client';

import { replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { LocalSchedule } from '@/__tests__/support/local-schedule';
import { buildPickedMedia } from '@/__tests__/support/media';
import type { FakeServices } from '@/__tests__/support/services';
import {
  confirmSubmit,
  enterHours,
  getMonday,
  openCurrentTimesheet,
} from '@/__tests__/support/timesheets';
import { fakeNativeComponents } from '@/dev/fakes/native-components';
import { buildStep } from '@/dev/stack';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const BANNER = 'Demo · no network, nothing leaves this phone';
const DETAIL_TABS = ['Details', 'Steps', 'Notebook', 'Documents', 'Related', 'Media'];

async function openActivity() {
  await pressButton(/^Pour slab/);
  await screen.findByRole('tab', { name: 'Status' });
}

async function openFromPlanner(...buttonNames: (string | RegExp)[]) {
  await openTab('Planner');
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

/** How to reach and use each route, and a text that it then shows. */
const WALKS: Record<string, [(services: FakeServices) => Promise<unknown>, string | RegExp]> = {
  Activities: [() => openTab('Look-ahead'), 'Pour slab'],
  Map: [() => openTab('Map').then(() => pressButton(/^Pin: Pour slab/)), 'Navigate'],
  Timesheets: [() => openTab('Timesheets'), 'Enter hours'],
  Planner: [() => openTab('Planner'), 'Updates from a crew need a server.'],
  Sync: [() => openTab('Sync'), 'Sync needs a server'],
  ActivityDetail: [
    async (services) => {
      await openActivity();
      for (const tabName of DETAIL_TABS) {
        await openTab(tabName);
      }
      services.mediaPicker.nextMedia = [buildPickedMedia(services)];
      await pressButton('Take photo');
    },
    'On this phone',
  ],
  StepDetails: [
    () =>
      openActivity()
        .then(() => openTab('Steps'))
        .then(() => pressButton(/^Set forms/)),
    'Brace both sides.',
  ],
  ActivityMap: [() => openActivity().then(() => pressButton('Show on map')), 'Navigate'],
  Reminders: [() => pressButton('Reminders'), /No reminders/],
  ReminderEditor: [() => openActivity().then(() => pressButton('Add reminder')), 'How long before'],
  Timesheet: [
    () => openCurrentTimesheet().then(() => enterHours('A1', getMonday(), '8')),
    'Submit',
  ],
  Approvals: [() => openFromPlanner('Review'), 'No timesheets to review.'],
  TimesheetReview: [
    async () => {
      await openCurrentTimesheet();
      await enterHours('A1', getMonday(), '8');
      await confirmSubmit();
      await screen.findByText('Read-only while it waits for review.');
      await pressButton('Back');
      await openFromPlanner('Review', /^Demo User · .* · 8 h$/, 'Approve');
    },
    '1 timesheet approved.',
  ],
  WeekSettings: [() => openFromPlanner('Review', 'Timesheet weeks'), 'First day of the week'],
  Export: [() => openFromPlanner('Export'), /need a server/],
  Project: [() => openFromPlanner(/^Riverside/, 'Set location'), 'Address or coordinates'],
  ProjectEditor: [() => openFromPlanner('New project'), 'New project'],
  ActivityEditor: [
    async () => {
      await openFromPlanner(/^Riverside/, 'Add activity');
      await replaceText('Address or coordinates', '400 River Road');
    },
    /Address lookup needs a server/,
  ],
  BulkAssignment: [() => openFromPlanner(/^Riverside/, 'Assign people'), 'By resource'],
  People: [() => openFromPlanner('Resources'), /need a server/],
  CodeTypes: [() => openFromPlanner('Codes'), 'No code types yet.'],
  CodeTypeEditor: [
    async () => {
      await openFromPlanner('Codes');
      const [addButton] = await screen.findAllByRole('button', { name: 'Add code type' });
      await user.press(addButton);
    },
    'New code type',
  ],
  UdfDefs: [() => openFromPlanner('Fields'), 'No fields yet.'],
};

async function createSandbox() {
  const schedule = await LocalSchedule.open();
  const [activityId] = await schedule.addActivities([
    { code: 'A1', name: 'Pour slab', lat: 45.5946, lon: -122.7681 },
  ]);
  await schedule.assignUser(activityId);
  await schedule.addRecords('step', [
    buildStep(activityId, { description: 'Brace both sides.' }).patch,
  ]);
  return schedule;
}

/** Every way in which the app can reach a network. The native map loads tiles. */
function spyOnNetwork({ network, files, documents }: FakeServices) {
  return [
    jest.spyOn(globalThis, 'fetch'),
    jest.spyOn(network, 'fetch'),
    jest.spyOn(files, 'upload'),
    jest.spyOn(files, 'download'),
    jest.spyOn(documents, 'shareDownload'),
    jest.spyOn(fakeNativeComponents as { Map: () => null }, 'Map'),
    jest.mocked(io),
  ];
}

afterEach(() => jest.restoreAllMocks());

test('the walk covers every route', () => {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(routes|TabNavigator)\.tsx$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(`app/${filePath}`, 'utf8').matchAll(/name="(\w+)"/g)])
    .map(([, name]) => name);

  expect(Object.keys(WALKS).sort()).toEqual(routeNames.sort());
});

test.each(Object.keys(WALKS))('%s says that it is a demo and uses no network', async (route) => {
  const [walkToRoute, expectedText] = WALKS[route];
  const schedule = await createSandbox();
  const networkSpies = spyOnNetwork(schedule.device.services);
  const services = await schedule.renderApp();

  await walkToRoute(services);

  await screen.findAllByText(expectedText);
  expect(screen.getAllByText(BANNER)).not.toHaveLength(0);
  expect(networkSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
