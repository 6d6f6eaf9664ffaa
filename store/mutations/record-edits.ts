import { eq } from 'drizzle-orm';

import type { Entity, RecordFields } from '@/domain/entities';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { LICENSE_INACTIVE } from '@/domain/permissions';
import type { SyncedRecord } from '@/domain/records';
import { assertValid, RuleViolationError } from '@/domain/rule-violation';
import { text } from '@/locales';
import { isInList } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { getRecordKey, loadRecordRows, saveRecordRows } from '@/store/database/record-rows';
import { activities, wbsNodes } from '@/store/database/schema/records';
import type { AnyRecord, ChangeSubject, FieldValues } from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';
import { enqueueChanges, type NewChange } from '@/store/sync/enqueue-changes';
import { applyChanges } from '@/store/sync/rebuild-rows';
import { groupBy } from '@/domain/collections';

/** The version that the user saw. Any row can be passed as one. */
export type EditBase = Pick<SyncedRecord, 'version' | 'versionId'>;

export interface RecordEdit {
  entity: Entity;
  id: string;
  /** May hold server-owned fields, which the row shows until the next pull but no push sends. */
  patch: FieldValues;
  /** True when `patch` has every non-null field, so that the record need not exist. */
  isWholeRecord: boolean;
  /** A form passes the row that it opened with; the default is the current row. */
  base?: EditBase;
}

/** Creates the record, or overwrites and revives the one that has this id. */
export function createPutEdit<E extends Entity>(
  entity: E,
  id: string,
  fields: RecordFields<E>,
  base?: EditBase,
): RecordEdit {
  return { entity, id, patch: { ...fields, isDeleted: false }, isWholeRecord: true, base };
}

export function createUpdateEdit<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<RecordFields<E>>,
  base?: EditBase,
): RecordEdit {
  return { entity, id, patch: { ...fields }, isWholeRecord: false, base };
}

export function createDeleteEdit(entity: Entity, id: string, base?: EditBase): RecordEdit {
  return { entity, id, patch: { isDeleted: true }, isWholeRecord: false, base };
}

function getTextField(record: FieldValues, ...fieldNames: string[]): string | undefined {
  return fieldNames.map((name) => record[name]).find((value) => typeof value === 'string');
}

function assertTextLengths(patch: FieldValues): void {
  const isTooLong = Object.values(patch).some(
    (value) => typeof value === 'string' && value.length > MAX_TEXT_LENGTH,
  );
  if (isTooLong) {
    throw new RuleViolationError({
      code: 'text_too_long',
      message: text.sync.textTooLong(MAX_TEXT_LENGTH),
    });
  }
}

async function loadEditedRecords(
  database: Database,
  edits: RecordEdit[],
): Promise<Map<string, AnyRecord>> {
  const recordsByKey = new Map<string, AnyRecord>();
  for (const [entity, entityEdits] of groupBy(edits, (edit) => edit.entity)) {
    const ids = entityEdits.map((edit) => edit.id);
    for (const row of await loadRecordRows(database, entity, ids)) {
      recordsByKey.set(getRecordKey(entity, row.id), row);
    }
  }
  return recordsByKey;
}

interface PreparedEdit {
  change: NewChange;
  /** The record with the edit applied. */
  record: AnyRecord;
}

function prepareEdit(edit: RecordEdit, currentRecord: AnyRecord | null): PreparedEdit {
  assertTextLengths(edit.patch);
  const base = edit.base ?? currentRecord ?? { version: 0, versionId: null };
  const appliedChange = {
    entityId: edit.id,
    patch: edit.patch,
    isWholeRecord: edit.isWholeRecord,
    baseVersion: base.version,
    baseVersionId: base.versionId,
  };
  const record = applyChanges(currentRecord, [appliedChange]);
  if (!record) {
    throw new RuleViolationError({ code: 'record_missing', message: text.sync.recordMissing });
  }
  const change: NewChange = {
    ...appliedChange,
    entity: edit.entity,
    activityId:
      edit.entity === 'activity'
        ? edit.id
        : (getTextField(record, 'activityId', 'successorId') ?? null),
    timesheetId:
      edit.entity === 'timesheet' ? edit.id : (getTextField(record, 'timesheetId') ?? null),
    subject: {
      recordName: getTextField(record, 'name', 'topic', 'title', 'activityName'),
      date: getTextField(record, 'day', 'periodStart'),
    },
  };
  return { change, record };
}

async function addActivitySubjects(database: Database, changes: NewChange[]): Promise<NewChange[]> {
  const activityIds = changes.flatMap((change) => change.activityId ?? []);
  const rows = await database
    .select({
      id: activities.id,
      name: activities.name,
      code: activities.code,
      wbsName: wbsNodes.name,
    })
    .from(activities)
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .where(isInList(activities.id, activityIds));
  const activitiesById = new Map<string | null, ChangeSubject['activity']>(
    rows.map(({ id, ...activity }) => [id, activity]),
  );
  return changes.map((change) => ({
    ...change,
    subject: { ...change.subject, activity: activitiesById.get(change.activityId) },
  }));
}

/**
 * The only way that a mutation changes synced records: writes the rows and, outside the demo, one
 * PendingChange per edit. The number of statements does not depend on the number of edits.
 */
export async function saveEdits(context: StoreContext, edits: RecordEdit[]): Promise<void> {
  const { database } = context;
  assertValid(context.isLicenseInactive ? LICENSE_INACTIVE : null);
  const recordsByKey = await loadEditedRecords(database, edits);
  const preparedEdits = edits.map((edit) => {
    const key = getRecordKey(edit.entity, edit.id);
    const preparedEdit = prepareEdit(edit, recordsByKey.get(key) ?? null);
    recordsByKey.set(key, preparedEdit.record);
    return preparedEdit;
  });

  if (context.isDemo) {
    for (const [entity, group] of groupBy(preparedEdits, ({ change }) => change.entity)) {
      const rows = group.map(({ record }) => ({ ...record, pullGeneration: 0 }));
      await saveRecordRows(database, entity, rows);
    }
  } else {
    const changes = preparedEdits.map(({ change }) => change);
    await enqueueChanges(context, await addActivitySubjects(database, changes));
  }
}
