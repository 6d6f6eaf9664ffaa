import { addDays, countDaysBetween, getWeekday, isCalendarDate, listDays } from '@/domain/dates';

describe('addDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-14', 0, '2027-03-14'],
  ])('moves %s by %d days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('is negative when the end precedes the start', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
  });
});

describe('getWeekday', () => {
  it('numbers the days from Sunday', () => {
    expect(listDays('2027-01-10', 7).map(getWeekday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});

describe('listDays', () => {
  it.each([
    ['2027-03-11', ['03-11', '03-12', '03-13', '03-14', '03-15', '03-16', '03-17']],
    ['2027-11-04', ['11-04', '11-05', '11-06', '11-07', '11-08', '11-09', '11-10']],
  ])('lists seven distinct days from %s, across a daylight saving change', (start, expected) => {
    expect(listDays(start, 7)).toEqual(expected.map((monthDay) => `2027-${monthDay}`));
  });
});

describe('isCalendarDate', () => {
  it.each(['2027-01-10', '2028-02-29'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-5', '2027-01-10T00:00', ''])(
    'refuses "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});
