import { calculateDurationHours, parseLagHours } from '@/utils/activity-draft';

describe('calculateDurationHours', () => {
  it.each([
    ['one weekday', '2027-01-11', '2027-01-11', 8],
    ['Friday to Monday', '2027-01-15', '2027-01-18', 16],
    ['two weeks and a day', '2027-01-11', '2027-01-25', 88],
    ['only a weekend', '2027-01-16', '2027-01-17', 16],
  ])('counts %s', (_description, start, finish, expectedHours) => {
    expect(calculateDurationHours(start, finish, 8)).toBe(expectedHours);
  });
});

describe('parseLagHours', () => {
  it.each([
    ['', 0],
    ['-0', 0],
    [' +16 h ', 16],
    ['-7,5', -7.5],
    ['−7:30', -7.5],
    ['2 days', NaN],
    ['--1', NaN],
  ])('parses %j as %d', (lagText, expected) => {
    expect(parseLagHours(lagText)).toBe(expected);
  });
});
