import { z } from '@hono/zod-openapi';
import type { Timestamp } from '../../../../domain/dates';
import { PROGRESS_FIELDS } from '../../../../domain/progress';
import type { Database } from '../../db/database';
import { formatIsoTimestampSql } from '../../db/table-sql';
import { entitySchema } from '../api-schemas';
import { idSchema, timestampSchema } from '../field-schemas';

const fieldValuesSchema = z.record(z.string(), z.unknown());

export const historyEntrySchema = z
  .object({
    id: idSchema,
    sequence: z.int(),
    entity: entitySchema,
    recordId: idSchema,
    /** The step, resource, code type, UDF, topic, document, media kind or predecessor. */
    recordName: z.string().nullable(),
    action: z.enum(['created', 'updated', 'deleted']),
    oldValues: fieldValuesSchema,
    newValues: fieldValuesSchema,
    /** Null for an import. */
    userName: z.string().nullable(),
    changedAt: timestampSchema,
    activityId: idSchema,
    activityCode: z.string(),
    activityName: z.string(),
  })
  .openapi('HistoryEntry');

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** When the user made the edit, unless the device's clock was ahead of the server's. */
export const CHANGED_AT_SQL = formatIsoTimestampSql('least(device_time, server_time)');

const FROM_SQL = `
  from history
  join activities on activities.id = history.activity_id
  left join users on users.id = history.user_id`;

const SELECT_ENTRIES_SQL = `
  select
    history.id, history.sequence::float8, entity, record_id as "recordId",
    case entity
      when 'step' then (select name from steps where id = record_id)
      when 'notebookTopic' then (select topic from notebook_topics where id = record_id)
      when 'document' then (select title from documents where id = record_id)
      when 'attachment' then (select kind from attachments where id = record_id)
      when 'assignment' then (select name from resources
        where id = (select resource_id from assignments where id = record_id))
      when 'activityCode' then (select name from code_types
        where id = (select code_type_id from activity_codes where id = record_id))
      when 'udfValue' then (select name from udf_defs
        where id = (select udf_id from udf_values where id = record_id))
      when 'relationship' then (select name from activities predecessor
        where id = (select predecessor_id from relationships where id = record_id))
    end as "recordName",
    case
      when old_values is null or new_values ->> 'isDeleted' = 'false' then 'created'
      when new_values ->> 'isDeleted' = 'true' then 'deleted'
      else 'updated'
    end as action,
    coalesce(old_values, '{}') - 'isDeleted' as "oldValues",
    new_values - 'isDeleted' as "newValues",
    users.name as "userName",
    ${CHANGED_AT_SQL} as "changedAt",
    activities.id as "activityId",
    activities.code as "activityCode", activities.name as "activityName"
  ${FROM_SQL}`;

/** Newest first. The child records that an import created with the activity are not listed. */
export async function selectActivityHistory(
  database: Database,
  query: { activityId: string; includesChildren: boolean; beforeSequence?: number; limit: number },
): Promise<HistoryEntry[]> {
  const { rows } = await database.$client.query<HistoryEntry>(
    `${SELECT_ENTRIES_SQL}
    where history.activity_id = $1 and history.sequence < $2
      and (entity = 'activity' or ($3 and (user_id is not null or old_values is not null)))
    order by history.sequence desc limit $4`,
    [
      query.activityId,
      query.beforeSequence ?? Number.MAX_SAFE_INTEGER,
      query.includesChildren,
      query.limit,
    ],
  );
  return rows;
}

/** A planner's edit of these fields reports progress; `remainingHours` also follows planning. */
const REPORTED_FIELDS = [
  ...PROGRESS_FIELDS.filter((field) => field !== 'remainingHours'),
  'percent',
];

const IS_FIELD_UPDATE_SQL = `
  history.user_id is not null and not activities.is_deleted
  and (users.role <> 'planner' or entity = 'attachment'
    or (old_values is not null and new_values ?| $1))`;

/** Members' and leads' edits of activities, and planners' progress and media, newest first. */
export async function selectFieldUpdates(
  database: Database,
  limit: number,
): Promise<HistoryEntry[]> {
  const { rows } = await database.$client.query<HistoryEntry>(
    `${SELECT_ENTRIES_SQL} where ${IS_FIELD_UPDATE_SQL}
    order by server_time desc, history.sequence desc limit $2`,
    [REPORTED_FIELDS, limit],
  );
  return rows;
}

/** Counts the field updates that reached the server at or after `startTime`. */
export async function countFieldUpdates(database: Database, startTime: Timestamp): Promise<number> {
  const { rows } = await database.$client.query<{ count: number }>(
    `select count(*)::int ${FROM_SQL} where ${IS_FIELD_UPDATE_SQL} and server_time >= $2`,
    [REPORTED_FIELDS, startTime],
  );
  return rows[0]?.count ?? 0;
}
