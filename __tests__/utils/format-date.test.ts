import {
  formatDate,
  formatDateRange,
  formatDateTime,
  toCalendarDate,
  toLocalDate,
} from '@/utils/format-date';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 10, 0) }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['2027-11-06', 'Nov 6'],
  ['2026-12-28', 'Dec 28'],
  ['2026-03-02', 'Mar 2, 2026'],
])('%s is shown as %s', (date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});

test.each([
  ['2027-01-11', '2027-01-11', 'Jan 11'],
  ['2027-01-11', '2027-01-17', 'Jan 11 – 17'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
  ['2026-06-25', '2026-07-06', 'Jun 25 – Jul 6, 2026'],
  ['2025-01-11', '2027-01-17', 'Jan 11, 2025 – Jan 17, 2027'],
])('%s to %s is shown as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test('a range keeps the day first in a locale that writes it first', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_, options) => new DateTimeFormat('en-GB', options));

  jest.isolateModules(() => {
    expect(
      jest.requireActual('@/utils/format-date').formatDateRange('2027-01-11', '2027-01-17'),
    ).toBe('11 – 17 Jan');
  });
});

test.each([
  [12, /^today 9:14\sAM$/],
  [11, /^yesterday 9:14\sAM$/],
  [10, /^Jan 10, 9:14\sAM$/],
])('a time on January %i names its day', (day, expectedPattern) => {
  expect(formatDateTime(new Date(2027, 0, day, 9, 14))).toMatch(expectedPattern);
});

test.each(['00:00', '23:59'])('a calendar date survives conversion to local time at %s', (time) => {
  expect(toCalendarDate(toLocalDate('2027-03-14', time))).toBe('2027-03-14');
});
