import type { Entity, RecordByEntity, RecordFields } from '../../../../domain/entities';
import type { Queryable } from '../../db/database';
import { selectAllRecords, selectRecords, type LookupField } from '../../db/record-queries';
import type { LocalDateTime, ScheduleActivity, ScheduleFormat } from '../schedule';

/** A record's identities in a file, strongest first. Null stands for one that it lacks. */
export type MatchKeys = (string | null)[];

export type PartialFields<E extends Entity> = Partial<RecordFields<E>>;

/** What the progress export needs from the last import beyond the record's own fields. */
export interface SourceDetails {
  format?: ScheduleFormat;
  code?: string;
  actualStart?: LocalDateTime | null;
  actualFinish?: LocalDateTime | null;
  milestoneDate?: ScheduleActivity['milestoneDate'];
}

export interface Baseline<E extends Entity> {
  recordId: string;
  matchKeys: MatchKeys;
  fields: PartialFields<E>;
  details: SourceDetails | null;
  isInFile: boolean;
}

export interface StoredRecord<E extends Entity> {
  record: RecordByEntity[E];
  /** Absent for a record that was made in the app. */
  baseline: Baseline<E> | undefined;
}

const SELECT_BASELINES_SQL = `
  select record_id as "recordId", match_keys as "matchKeys", fields, details, is_in_file as "isInFile"
  from import_baselines where record_id = any($1)`;

async function attachBaselines<E extends Entity>(
  database: Queryable,
  records: RecordByEntity[E][],
): Promise<StoredRecord<E>[]> {
  if (records.length === 0) {
    return [];
  }
  const { rows } = await database.$client.query<Baseline<E>>(SELECT_BASELINES_SQL, [
    records.map((record) => record.id),
  ]);
  const baselines = new Map(rows.map((baseline) => [baseline.recordId, baseline]));
  return records.map((record) => ({ record, baseline: baselines.get(record.id) }));
}

export async function selectStoredRecords<E extends Entity>(
  database: Queryable,
  entity: E,
  field: LookupField<E>,
  ids: readonly string[],
): Promise<StoredRecord<E>[]> {
  return attachBaselines<E>(database, await selectRecords(database, entity, field, ids));
}

export async function selectAllStoredRecords<E extends Entity>(
  database: Queryable,
  entity: E,
): Promise<StoredRecord<E>[]> {
  return attachBaselines<E>(database, await selectAllRecords(database, entity));
}
