import { isCalendarDate } from '../../../../domain/dates';
import type { LocalDateTime } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { assertTextLength } from '../schedule-limits';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_MAGNITUDE = 1e15;
const DATE_TIME_PATTERN =
  /^([1-9]\d{3}-\d\d-\d\d)(?:[ T]([01]?\d|2[0-3]):([0-5]\d)(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?)?$/;
const MAX_QUOTED_LENGTH = 40;
const MIN_SHARED_SUBSTRING_LENGTH = 13;

/**
 * An XER row or an XML element. Each getter returns null or '' for an empty or absent field, and
 * throws a ScheduleError naming the line, the field and the value when the value is malformed.
 */
export abstract class SourceRecord {
  constructor(readonly lineNumber: number) {}

  protected abstract getRawValue(field: string): string;

  /** Returns the number without digit grouping; either `.` or `,` may remain as its decimal mark. */
  protected removeDigitGrouping(text: string): string {
    return text;
  }

  protected unescapeText(text: string): string {
    return text;
  }

  /** For a value that is parsed and not kept, such as a number. */
  private getToken(field: string): string {
    return this.getRawValue(field).trim();
  }

  /** Has no length limit, because markup can embed images that the import discards. */
  getMarkup(field: string): string {
    const text = this.unescapeText(this.getRawValue(field));
    // A V8 substring keeps its whole chunk of the file in memory; a copy does not.
    return text.length < MIN_SHARED_SUBSTRING_LENGTH ? text : Buffer.from(text).toString();
  }

  getUntrimmedText(field: string): string {
    const text = this.getMarkup(field);
    assertTextLength(text, () => `Line ${this.lineNumber}: ${field}`);
    return text;
  }

  getText(field: string): string {
    return this.getUntrimmedText(field).trim();
  }

  getOptionalText(field: string): string | null {
    return this.getText(field) || null;
  }

  getRequiredText(field: string): string {
    const text = this.getText(field);
    if (text === '') {
      throw new ScheduleError(`Line ${this.lineNumber}: ${field} is missing.`);
    }
    return text;
  }

  getFlag(field: string): boolean {
    return ['y', 'yes', '1', 'true'].includes(this.getToken(field).toLowerCase());
  }

  getNumber(field: string): number | null {
    const text = this.getToken(field);
    if (text === '') {
      return null;
    }
    const normalizedText = this.removeDigitGrouping(text).replace(',', '.');
    const value = Number(normalizedText);
    if (!NUMBER_PATTERN.test(normalizedText) || Math.abs(value) > MAX_MAGNITUDE) {
      throw this.createValueError(field, 'a number');
    }
    return value;
  }

  /** Returns the first of `fields` that has a value. */
  getDateTime(...fields: string[]): LocalDateTime | null {
    const field = fields.find((candidate) => this.getToken(candidate) !== '');
    if (field === undefined) {
      return null;
    }
    const [, date, hour, minute] = DATE_TIME_PATTERN.exec(this.getToken(field)) ?? [];
    if (date === undefined || !isCalendarDate(date)) {
      throw this.createValueError(field, 'a date like 2027-03-08 08:00');
    }
    return hour === undefined ? date : `${date}T${hour.padStart(2, '0')}:${minute}`;
  }

  getEnum<Value>(field: string, valuesByText: ReadonlyMap<string, Value>): Value | null {
    const text = this.getToken(field);
    const value = valuesByText.get(text);
    if (value === undefined && text !== '') {
      throw this.createValueError(field, `one of ${[...valuesByText.keys()].join(', ')}`);
    }
    return value ?? null;
  }

  /** XER writes a GUID's 16 bytes in base64, and XML writes the same bytes in hexadecimal. */
  getGuid(field: string): string | null {
    const text = this.getToken(field);
    const digits = /^[\w+/]{22}(==)?$/.test(text)
      ? Buffer.from(text, 'base64').toString('hex')
      : text.replace(/[{}-]/g, '').toLowerCase();
    return /^(?!0+$)[\da-f]{32}$/.test(digits) ? digits : null;
  }

  createValueError(field: string, expectedValue: string): ScheduleError {
    const value = this.getToken(field).slice(0, MAX_QUOTED_LENGTH);
    return new ScheduleError(
      `Line ${this.lineNumber}: ${field} is “${value}”, but must be ${expectedValue}.`,
    );
  }
}

/** Indexes records by the text of `keyField`. */
export function indexRecords<Item extends SourceRecord>(
  records: Iterable<Item>,
  keyField: string,
): Map<string, Item> {
  return new Map(Array.from(records, (record) => [record.getText(keyField), record]));
}
