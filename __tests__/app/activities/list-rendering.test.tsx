import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/app';
import { LocalSchedule, planDays } from '@/__tests__/support/local-schedule';
import * as rowModule from '@/components/activities/activity-row';

const ACTIVITY_COUNT = 10_000;
const ROW_HEIGHT = 80;

/** The test window fits 11 rows, and the list draws a few more on each side. */
const MAX_RENDERED_ROW_COUNT = 20;

/** A row calls `describeActivityRow` once each time that it renders. */
const renderSpy = jest.spyOn(rowModule, 'describeActivityRow');

function listRenderedCodes() {
  return [...new Set(renderSpy.mock.calls.map(([row]) => row.code))];
}

beforeEach(async () => {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities(
    Array.from({ length: ACTIVITY_COUNT }, (_, index) => ({
      code: `A${10_000 + index}`,
      ...planDays(1, 5),
    })),
  );
  renderSpy.mockClear();
  await schedule.renderApp();
  await screen.findByRole('button', { name: 'Star A10010' });
});

test('a list of 10,000 activities renders only the visible rows', () => {
  expect(screen.getByRole('tab', { name: 'Active 10,000' })).toBeOnTheScreen();
  expect(listRenderedCodes().length).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
});

test('an edit renders only its own row again', async () => {
  await pressButton('Quick update A10003');
  const visibleCodes = listRenderedCodes();
  renderSpy.mockClear();

  await pressButton('Start');
  await screen.findByRole('button', { name: /A10003.*In progress/ });
  await screen.findByRole('button', { name: 'Undo' });

  expect(listRenderedCodes().filter((code) => visibleCodes.includes(code))).toEqual(['A10003']);
});

test('scrolling past the first page loads the next rows', async () => {
  const [row] = screen.getAllByRole('button', { name: /^Star / });

  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset: { x: 0, y: 45 * ROW_HEIGHT },
      contentSize: { width: 390, height: 51 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByRole('button', { name: 'Star A10052' })).toBeOnTheScreen();
});
