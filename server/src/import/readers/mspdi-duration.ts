import type { SourceRecord } from './source-record';

const DURATION_PATTERN =
  /^(-?)P(?:0Y)?(?:0M)?(?:0D)?T(?:(\d{1,12}(?:\.\d+)?)H)?(?:(\d{1,12}(?:\.\d+)?)M)?(?:(\d{1,12}(?:\.\d+)?)S)?$/;

/** Lag and slack are in tenths of a minute. */
export const TENTHS_OF_MINUTE_PER_HOUR = 600;

/** Reads working time such as `PT7H30M0S` as hours. */
export function readHours(record: SourceRecord, field: string): number | null {
  const text = record.getText(field);
  if (text === '') {
    return null;
  }
  const match = DURATION_PATTERN.exec(text.replaceAll(',', '.'));
  if (!match) {
    throw record.createValueError(field, 'a duration like PT8H0M0S');
  }
  const [, sign, hours = 0, minutes = 0, seconds = 0] = match;
  return (sign ? -1 : 1) * (Number(hours) + Number(minutes) / 60 + Number(seconds) / 3600);
}
