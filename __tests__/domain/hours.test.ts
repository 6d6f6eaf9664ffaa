import { parseHours, sumHours, validateDailyTotal, validateHours } from '@/domain/hours';

describe('parseHours', () => {
  it.each(['7.5', '7,5', '7:30', ' 7.50 ', '07:30', '7.5 h', '7,5H'])(
    'reads "%s" as 7.5',
    (text) => {
      expect(parseHours(text)).toBe(7.5);
    },
  );

  it.each([
    ['', 0],
    ['.5', 0.5],
    [':45', 0.75],
    ['8.', 8],
  ])('reads the incomplete text "%s" as %d', (text, expected) => {
    expect(parseHours(text)).toBe(expected);
  });

  it.each(['1,200', '7:75', '7:5', '-1', '1e1', '7 30', 'eight', '.'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseHours(text)).toBeNaN();
    },
  );
});

describe('validateHours', () => {
  it.each([0, 0.25, 7.75, 24])('accepts %d', (hours) => {
    expect(validateHours(hours)).toBeNull();
  });

  it.each([-0.25, 24.25, NaN, Infinity])('refuses %d as out of range', (hours) => {
    expect(validateHours(hours)?.code).toBe('hours_out_of_range');
  });

  it.each(['7.30', '7:20', '0.1'])('refuses "%s" as not a quarter hour', (text) => {
    expect(validateHours(parseHours(text))?.code).toBe('not_quarter_hour');
  });
});

describe('validateDailyTotal', () => {
  it('accepts exactly 24 h', () => {
    expect(validateDailyTotal(sumHours([{ hours: 23.75 }, { hours: 0.25 }]))).toBeNull();
  });

  it('refuses a quarter hour more', () => {
    expect(validateDailyTotal(24.25)?.message).toBe('Daily total exceeds 24 h');
  });
});
