import { randomUUID } from 'node:crypto';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Timestamp } from '../../../../domain/dates';
import type { Entity, RecordByEntity, RecordFields } from '../../../../domain/entities';
import type { SyncedRecord } from '../../../../domain/records';
import { insertRows, splitIntoChunks } from '../../db/bulk-insert';
import type { Queryable } from '../../db/database';
import { TABLE_BY_ENTITY } from '../../db/record-tables';
import { history, type FieldValues } from '../../db/schema/sync';
import {
  getOwningActivityId,
  listChangedFields,
  omitSyncFields,
  pickFields,
} from '../record-fields';
import { Audience } from './audience';

export interface Author {
  /** Null for an import and for the server's own writes. */
  userId: string | null;
  deviceId?: string;
}

export type RecordPatch<E extends Entity> = Partial<RecordByEntity[E]>;
export type HistoryRow = typeof history.$inferSelect;

type SequencedRecord = Pick<SyncedRecord, 'id'> & { sequence: number };

/**
 * Buffers the writes of one transaction and sends them set-based. Queries see a buffered write only
 * after `flush`. To write one record twice, pass the result of the first write as `current`.
 */
export class RecordWriter {
  readonly now: Timestamp = new Date().toISOString();
  readonly audience = new Audience();
  /** The device's time of the edit, recorded in the history of the writes that follow. */
  deviceTime: Timestamp | null = null;

  private rowsByEntity = new Map<Entity, Map<string, SequencedRecord>>();
  private historyRows: HistoryRow[] = [];

  constructor(
    /** For reads under the write lock, and for tables that are not synced. */
    readonly database: Queryable,
    /** The author of the writes that follow. */
    public author: Author,
    public lastSequence: number,
  ) {}

  /** Writes a new record at version 1. */
  create<E extends Entity, Fields extends RecordFields<E>>(
    entity: E,
    id: string,
    fields: Fields,
  ): Fields & SyncedRecord {
    const syncFields = { id, version: 1, versionId: randomUUID(), isDeleted: false };
    // Here and in `addRow`, a spread that adds properties is several times slower on Node 20.
    const record = Object.assign({}, fields, syncFields);
    // Copying every imported record into the history would double the cost of an import.
    this.addHistoryRow(
      entity,
      record,
      null,
      this.author.userId === null ? {} : omitSyncFields(fields),
    );
    this.addRow(entity, null, record);
    return record;
  }

  /** Writes the next version. `{ isDeleted: true }` deletes, and `false` restores. */
  update<E extends Entity>(
    entity: E,
    current: RecordByEntity[E],
    patch: RecordPatch<E>,
  ): RecordByEntity[E] {
    const record = { ...current, ...patch, version: current.version + 1, versionId: randomUUID() };
    const changedFields = listChangedFields(current, patch);
    const [oldValues, newValues] = [
      pickFields(current, changedFields),
      pickFields(patch, changedFields),
    ];
    this.addHistoryRow(entity, record, oldValues, newValues);
    this.addRow(entity, current, record);
    return record;
  }

  /** Sends new values to devices without a new version, so that no queued edit conflicts. */
  updateWithoutVersion<E extends Entity>(
    entity: E,
    current: RecordByEntity[E],
    patch: RecordPatch<E>,
  ): RecordByEntity[E] {
    const record = { ...current, ...patch };
    this.addRow(entity, current, record);
    return record;
  }

  /** Stores a record that devices treat as already existing at version 0, such as a timesheet. */
  createWithoutVersion<E extends Entity>(entity: E, record: RecordByEntity[E]): void {
    this.addRow(entity, null, record);
  }

  /** Sends the buffered writes. The transaction does this itself before it commits. */
  async flush(): Promise<void> {
    const { rowsByEntity, historyRows } = this;
    this.rowsByEntity = new Map();
    this.historyRows = [];
    // Every statement is issued before the first await, so a later query runs after all of them.
    const recordInserts = [...rowsByEntity].flatMap(([entity, rowsById]) =>
      splitIntoChunks([...rowsById.values()]).map((rows) =>
        insertRows<PgTable>(this.database, TABLE_BY_ENTITY[entity], rows, 'id'),
      ),
    );
    const historyInserts = splitIntoChunks(historyRows).map((rows) =>
      insertRows(this.database, history, rows),
    );
    await Promise.all([...recordInserts, ...historyInserts]);
  }

  private addRow(entity: Entity, previous: SyncedRecord | null, record: SyncedRecord): void {
    this.lastSequence += 1;
    const rowsById = this.rowsByEntity.get(entity) ?? new Map<string, SequencedRecord>();
    rowsById.set(record.id, Object.assign({}, record, { sequence: this.lastSequence }));
    this.rowsByEntity.set(entity, rowsById);
    this.audience.addWrite(entity, previous, record);
  }

  private addHistoryRow(
    entity: Entity,
    record: SyncedRecord & { versionId: string },
    oldValues: FieldValues | null,
    newValues: FieldValues,
  ): void {
    this.historyRows.push({
      recordId: record.id,
      entity,
      version: record.version,
      id: record.versionId,
      sequence: this.lastSequence + 1,
      activityId: getOwningActivityId(entity, record),
      userId: this.author.userId,
      deviceId: this.author.deviceId ?? null,
      oldValues,
      newValues,
      deviceTime: this.deviceTime,
      serverTime: this.now,
    });
  }
}
