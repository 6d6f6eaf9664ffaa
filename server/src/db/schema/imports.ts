import { boolean, doublePrecision, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ImportChoices, JobState } from '../../import/jobs/job-state';
import { isoTimestamp } from '../columns';
import type { FieldValues } from './sync';

/** What the last import knew about a record: the base of the next merge and of the export. */
export const importBaselines = pgTable('import_baselines', {
  recordId: uuid().primaryKey(),
  /** The record's identities in the file, strongest first, such as its GUID and activity ID. */
  matchKeys: json().$type<(string | null)[]>().notNull(),
  /** The file's values of the fields that people can also edit. */
  fields: json().$type<FieldValues>().notNull(),
  /** Values that only the export needs. */
  details: json().$type<object>(),
  isInFile: boolean().notNull(),
});

/** One uploaded schedule file on its way from preview to import. */
export const importJobs = pgTable('import_jobs', {
  id: uuid().primaryKey(),
  userId: uuid().notNull(),
  fileName: text().notNull(),
  choices: json().$type<ImportChoices>().notNull(),
  state: json().$type<JobState>().notNull(),
  /** From 0 to 1 while a worker runs, and null otherwise. */
  progress: doublePrecision(),
  /** Renewed while a worker runs, so that any server process can tell when it has stopped. */
  updatedAt: isoTimestamp().notNull(),
});
