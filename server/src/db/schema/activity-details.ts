import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ATTACHMENT_KINDS, UDF_TYPES } from '../../../../domain/records';
import { isoTimestamp, syncedColumns } from '../columns';

export const codeTypes = pgTable(
  'code_types',
  {
    ...syncedColumns,
    name: text().notNull(),
    values: text().array().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence)],
);

export const udfDefs = pgTable(
  'udf_defs',
  {
    ...syncedColumns,
    name: text().notNull(),
    type: text({ enum: UDF_TYPES }).notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence)],
);

export const steps = pgTable(
  'steps',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    seq: integer().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    weight: doublePrecision().notNull(),
    percent: integer().notNull(),
    completed: boolean().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const activityCodes = pgTable(
  'activity_codes',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    codeTypeId: uuid().notNull(),
    value: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const udfValues = pgTable(
  'udf_values',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    udfId: uuid().notNull(),
    value: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const notebookTopics = pgTable(
  'notebook_topics',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    topic: text().notNull(),
    body: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const documents = pgTable(
  'documents',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    title: text().notNull(),
    url: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const attachments = pgTable(
  'attachments',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    remoteUrl: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSeconds: doublePrecision(),
    createdBy: uuid().notNull(),
    createdByName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.activityId)],
);

export const stars = pgTable(
  'stars',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    userId: uuid().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.activityId),
    index().on(table.userId),
  ],
);
