import type { Entity, RecordByEntity } from '../../../../domain/entities';
import { selectRecords, type LookupField } from '../../db/record-queries';
import type { RecordPatch, RecordWriter } from '../write/record-writer';

type RecordMaps = { [E in Entity]?: Map<string, RecordByEntity[E]> };

/**
 * The records that one transaction of pushes reads and writes. Each lookup queries PostgreSQL at
 * most once, and sees earlier writes although the writer still buffers them.
 */
export class RecordCache {
  private readonly recordMaps: RecordMaps = {};
  private readonly loadedLookups = new Set<string>();

  constructor(private readonly writer: RecordWriter) {}

  /** Loads many lookups in one query, so that later calls of `find` and `list` need none. */
  async load<E extends Entity>(
    entity: E,
    field: LookupField<E>,
    values: readonly string[],
  ): Promise<void> {
    const getLookupKey = (value: string): string => `${entity}/${field}/${value}`;
    const missingValues = [...new Set(values)].filter(
      (value) => !this.loadedLookups.has(getLookupKey(value)),
    );
    const records = await selectRecords(this.writer.database, entity, field, missingValues);
    missingValues.forEach((value) => this.loadedLookups.add(getLookupKey(value)));
    const recordsById = this.getRecordMap(entity);
    for (const record of records) {
      if (!recordsById.has(record.id)) {
        recordsById.set(record.id, record);
      }
    }
  }

  /** The record may be deleted. */
  async find<E extends Entity>(entity: E, id: string): Promise<RecordByEntity[E] | null> {
    if (!this.getRecordMap(entity).has(id)) {
      await this.load(entity, 'id', [id]);
    }
    return this.findLoaded(entity, id);
  }

  findLoaded<E extends Entity>(entity: E, id: string): RecordByEntity[E] | null {
    return this.getRecordMap(entity).get(id) ?? null;
  }

  /** The records whose `field` is `value`, without deleted ones. */
  async list<E extends Entity>(
    entity: E,
    field: LookupField<E>,
    value: string,
  ): Promise<RecordByEntity[E][]> {
    await this.load(entity, field, [value]);
    return this.listLoaded(entity).filter((record) => record[field] === value);
  }

  /** Without deleted records. */
  listLoaded<E extends Entity>(entity: E): RecordByEntity[E][] {
    return [...this.getRecordMap(entity).values()].filter((record) => !record.isDeleted);
  }

  create<E extends Entity>(entity: E, record: RecordByEntity[E]): RecordByEntity[E] {
    return this.store(entity, this.writer.create(entity, record.id, record));
  }

  createWithoutVersion<E extends Entity>(entity: E, record: RecordByEntity[E]): void {
    this.writer.createWithoutVersion(entity, record);
    this.store(entity, record);
  }

  update<E extends Entity>(
    entity: E,
    current: RecordByEntity[E],
    patch: RecordPatch<E>,
  ): RecordByEntity[E] {
    return this.store(entity, this.writer.update(entity, current, patch));
  }

  updateWithoutVersion<E extends Entity>(
    entity: E,
    current: RecordByEntity[E],
    patch: RecordPatch<E>,
  ): void {
    this.store(entity, this.writer.updateWithoutVersion(entity, current, patch));
  }

  async deleteAll<E extends Entity>(
    entity: E,
    field: LookupField<E>,
    value: string,
  ): Promise<void> {
    for (const record of await this.list(entity, field, value)) {
      this.delete(entity, record);
    }
  }

  delete<E extends Entity>(entity: E, current: RecordByEntity[E]): void {
    this.update(entity, current, { ...current, isDeleted: true });
  }

  /** Replaces the cached copy of a record that was written past the cache. */
  store<E extends Entity>(entity: E, record: RecordByEntity[E]): RecordByEntity[E] {
    this.getRecordMap(entity).set(record.id, record);
    return record;
  }

  private getRecordMap<E extends Entity>(entity: E): Map<string, RecordByEntity[E]> {
    const recordMaps: { [K in E]?: Map<string, RecordByEntity[K]> } = this.recordMaps;
    return (recordMaps[entity] ??= new Map());
  }
}
