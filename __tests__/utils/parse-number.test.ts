import { validateHoursText, validateQuantityText } from '@/utils/number-rules';
import { DEVICE_DECIMAL_MARK, parseDecimal, parsePercent } from '@/utils/parse-number';
import { parseUdfInput, validateUdfInput } from '@/utils/udf-input';

describe.each(['.', ','])('parseDecimal on a device whose decimal mark is "%s"', (decimalMark) => {
  it.each([
    ['86.5', 86.5],
    [' 86,5 ', 86.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['−3', -3],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ["1'234'567", 1234567],
    ['1,234,567', 1234567],
    ['８６', 86],
  ])('parses %j as %d', (valueText, expected) => {
    expect(parseDecimal(valueText, decimalMark)).toBe(expected);
  });

  it.each(['', '.', 'ten', '1 2', '1,2,3', '1e3', '0x10'])('returns NaN for %j', (valueText) => {
    expect(parseDecimal(valueText, decimalMark)).toBeNaN();
  });

  it('reads the device’s mark before three digits as a decimal mark', () => {
    expect(parseDecimal(`1${decimalMark}200`, decimalMark)).toBe(1.2);
  });

  it('returns NaN for the other mark before three digits', () => {
    expect(parseDecimal(decimalMark === '.' ? '1,200' : '1.200', decimalMark)).toBeNaN();
  });
});

it.each(['60', ' 60 % ', '060', '60,0'])('parses the percent %j as 60', (percentText) => {
  expect(parsePercent(percentText)).toBe(60);
});

it.each(['', ' h', '-4', '1,200'])('refuses the hours %j', (hoursText) => {
  expect(validateHoursText(hoursText)).toMatch(/^Enter hours/);
});

it('refuses a negative quantity', () => {
  expect(validateQuantityText('-1')).toBe('Enter 0 or more');
});

describe('a number field', () => {
  it('stores a decimal point whichever mark was typed', () => {
    expect(parseUdfInput('number', '86,50')).toBe('86.5');
  });

  it('is cleared by blank text', () => {
    expect(parseUdfInput('number', '  ')).toBeNull();
  });

  it('names both readings of an ambiguous number', () => {
    const valueText = DEVICE_DECIMAL_MARK === '.' ? '1,200' : '1.200';

    expect(validateUdfInput('number', valueText)).toMatch(
      `Type 1200 or 1${DEVICE_DECIMAL_MARK}200.`,
    );
  });

  it('refuses a number that would lose digits', () => {
    expect(validateUdfInput('number', '12345678901234567')).toBe('Use at most 15 digits');
  });
});
