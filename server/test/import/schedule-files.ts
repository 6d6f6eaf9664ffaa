import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { readScheduleFile, type ReadOptions } from '../../src/import/readers/read-schedule-file';

const directory = mkdtempSync(path.join(tmpdir(), 'workface-schedules-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readFixture(name: string) {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
}

/** The XER and the P6 XML fixture hold the same schedule. */
export const XER = readFixture('pump-station.xer');
export const PMXML = readFixture('pump-station-p6.xml');
export const MSPDI = readFixture('footbridge-project.xml');

/** The name has no extension, because the content alone decides the format. */
export function writeScheduleFile(content: string | Uint8Array) {
  const filePath = path.join(directory, randomUUID());
  writeFileSync(filePath, content);
  return filePath;
}

export async function readSchedule(content: string | Uint8Array, options?: ReadOptions) {
  const filePath = writeScheduleFile(content);
  try {
    return await readScheduleFile(filePath, options);
  } finally {
    rmSync(filePath);
  }
}

export async function readActivity(
  content: string | Uint8Array,
  code: string,
  options?: ReadOptions,
) {
  const { activities } = await readSchedule(content, options);
  return activities.find((activity) => activity.code === code);
}

type Row = Record<string, string | number>;

/** Builds variations of an XER text. Each method returns a new file. */
export class XerFile {
  constructor(readonly text = XER) {}

  /** Sets values in the rows that have all values of `filter`. */
  update(table: string, filter: Row, values: Row) {
    return this.editRows(table, (rows) =>
      rows.map((row) => (matchesFilter(row, filter) ? { ...row, ...values } : row)),
    );
  }

  updateActivity(code: string, values: Row) {
    return this.update('TASK', { task_code: code }, values);
  }

  remove(table: string, filter: Row) {
    return this.editRows(table, (rows) => rows.filter((row) => !matchesFilter(row, filter)));
  }

  add(table: string, row: Row) {
    return this.editRows(table, (rows) => [...rows, row]);
  }

  addActivity(values: Row) {
    return this.add('TASK', {
      proj_id: 1,
      wbs_id: 12,
      task_name: 'Backfill',
      target_start_date: '2027-01-18 07:00',
      target_end_date: '2027-01-19 15:30',
      target_drtn_hr_cnt: 16,
      ...values,
    });
  }

  private editRows(table: string, edit: (rows: Row[]) => Row[]) {
    const sections = this.text.split(/(?=^%[TE])/m).map((section) => {
      if (!section.startsWith(`%T\t${table}\r\n`)) {
        return section;
      }
      const [, names, ...lines] = section
        .split('\r\n')
        .slice(0, -1)
        .map((line) => line.split('\t').slice(1));
      const rows = edit(
        lines.map((values) =>
          Object.fromEntries(names.map((name, index) => [name, values[index]])),
        ),
      );
      const columns = [...new Set([...names, ...rows.flatMap(Object.keys)])];
      return [
        ['%T', table],
        ['%F', ...columns],
        ...rows.map((row) => ['%R', ...columns.map((name) => row[name] ?? '')]),
      ]
        .map((values) => `${values.join('\t')}\r\n`)
        .join('');
    });
    return new XerFile(sections.join(''));
  }
}

function matchesFilter(row: Row, filter: Row) {
  return Object.entries(filter).every(([column, value]) => row[column] === String(value));
}

export const PUMP_STATION = new XerFile();
