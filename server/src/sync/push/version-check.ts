import type { SyncedRecord } from '../../../../domain/records';
import type { ChangedBy } from '../../db/schema/sync';
import { CHANGED_AT_SQL } from '../history/history-queries';
import type { RecordWriter } from '../write/record-writer';
import type { Change } from './parse-request';
import type { RecordCache } from './record-cache';

interface StaleBaseRow {
  changeId: string;
  isBaseKnown: boolean;
  /** The latest version after the base that came from another user or device. */
  foreignEdit: ChangedBy | null;
  latestEdit: ChangedBy | null;
}

function buildLatestEditSql(conditionSql: string): string {
  return `(
    select json_build_object(
      'name', (select name from users where id = user_id), 'changedAt', ${CHANGED_AT_SQL}
    )
    from history
    where record_id = base."entityId" and history.entity = base.entity and ${conditionSql}
    order by history.version desc limit 1
  )`;
}

const STALE_BASES_SQL = `
  select
    base.id as "changeId",
    base."baseVersion" = 0 or (base."baseVersionId" = (
      select history.id from history
      where record_id = base."entityId" and history.entity = base.entity
        and version = base."baseVersion"
    )) is true as "isBaseKnown",
    ${buildLatestEditSql(`history.version > base."baseVersion"
      and (user_id, device_id) is distinct from ($2::uuid, $3::text)`)} as "foreignEdit",
    ${buildLatestEditSql('true')} as "latestEdit"
  from json_to_recordset($1)
    as base(id uuid, entity text, "entityId" uuid, "baseVersion" integer, "baseVersionId" uuid)`;

function isBasedOn(change: Change, record: SyncedRecord): boolean {
  return change.baseVersion === record.version && change.baseVersionId === record.versionId;
}

/**
 * Returns, by change id, who last changed the record of each change whose base is outdated by
 * someone else's edit or unknown to the history. It runs before the push writes: every version
 * that the push adds comes from the same device and cannot cause a conflict.
 */
export async function findStaleChanges(
  writer: RecordWriter,
  records: RecordCache,
  changes: readonly Change[],
): Promise<Map<string, ChangedBy | null>> {
  const bases = changes
    .filter((change) => {
      const record = records.findLoaded(change.entity, change.entityId);
      return record ? !isBasedOn(change, record) : change.baseVersion > 0;
    })
    .map(({ patch, ...base }) => base);
  if (bases.length === 0) {
    return new Map();
  }
  // The history must include the versions from earlier pushes in this transaction.
  await writer.flush();
  const { database, author } = writer;
  const { rows } = await database.$client.query<StaleBaseRow>({
    name: 'select-stale-bases',
    text: STALE_BASES_SQL,
    values: [JSON.stringify(bases), author.userId, author.deviceId],
  });
  return new Map(
    rows
      .filter((row) => !row.isBaseKnown || row.foreignEdit !== null)
      .map((row) => [row.changeId, row.foreignEdit ?? row.latestEdit]),
  );
}
