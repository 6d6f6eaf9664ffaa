import type { SyncedRecord } from '../../../../domain/records';
import type { ChangedBy } from '../../db/schema/sync';
import { CHANGED_AT_SQL } from '../history/history-queries';
import type { Author, RecordWriter } from '../write/record-writer';
import type { Change } from './parse-request';
import type { RecordCache } from './record-cache';

interface StaleBaseRow {
  index: number;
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
    base.index,
    base."baseVersion" = 0 or (base."baseVersionId" = (
      select history.id from history
      where record_id = base."entityId" and history.entity = base.entity
        and version = base."baseVersion"
    )) is true as "isBaseKnown",
    ${buildLatestEditSql(`history.version > base."baseVersion"
      and (user_id, device_id) is distinct from (base."userId", base."deviceId")`)} as "foreignEdit",
    ${buildLatestEditSql('true')} as "latestEdit"
  from json_to_recordset($1) as base(
    index integer, entity text, "entityId" uuid, "baseVersion" integer, "baseVersionId" uuid,
    "userId" uuid, "deviceId" text
  )`;

const MISSING_RECORD = { version: 0, versionId: null };

function isBasedOn(change: Change, record: Pick<SyncedRecord, 'version' | 'versionId'>): boolean {
  return change.baseVersion === record.version && change.baseVersionId === record.versionId;
}

export interface AuthoredChange {
  author: Author;
  change: Change;
}

/** Finds the changes whose base is outdated by someone else's edit, or unknown to the history. */
export class VersionCheck {
  private readonly checkedVersionIds = new Map<Change, string | null>();
  private readonly staleBaseEditors = new Map<Change, ChangedBy | null>();

  constructor(
    private readonly writer: RecordWriter,
    private readonly records: RecordCache,
  ) {}

  /**
   * Checks, in one query, the changes not yet checked against their record's current version. A push
   * needs no check after it starts writing: the versions that it adds come from its own device.
   */
  async checkChanges(authoredChanges: readonly AuthoredChange[]): Promise<void> {
    const suspects: AuthoredChange[] = [];
    for (const { author, change } of authoredChanges) {
      const record = this.records.findLoaded(change.entity, change.entityId) ?? MISSING_RECORD;
      if (this.checkedVersionIds.get(change) !== record.versionId && !isBasedOn(change, record)) {
        suspects.push({ author, change });
      }
      this.checkedVersionIds.set(change, record.versionId);
    }
    for (const row of await this.selectStaleBases(suspects)) {
      const change = suspects[row.index]?.change;
      if (change && (!row.isBaseKnown || row.foreignEdit !== null)) {
        this.staleBaseEditors.set(change, row.foreignEdit ?? row.latestEdit);
      }
    }
  }

  /** Who last changed the record, or undefined if the change's base is not stale. */
  findStaleBaseEditor(change: Change): ChangedBy | null | undefined {
    return this.staleBaseEditors.get(change);
  }

  private async selectStaleBases(suspects: readonly AuthoredChange[]): Promise<StaleBaseRow[]> {
    if (suspects.length === 0) {
      return [];
    }
    const bases = suspects.map(({ author, change: { patch, ...base } }, index) => ({
      ...base,
      ...author,
      index,
    }));
    // The history must include the versions from earlier pushes in this transaction.
    await this.writer.flush();
    const { rows } = await this.writer.database.$client.query<StaleBaseRow>({
      name: 'select-stale-bases',
      text: STALE_BASES_SQL,
      values: [JSON.stringify(bases)],
    });
    return rows;
  }
}
