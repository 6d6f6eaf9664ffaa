import type { Entity, RecordByEntity } from '../../../../../domain/entities';
import type { User } from '../../../../../domain/records';
import type { RecordPatch, RecordWriter } from '../../write/record-writer';
import type { Patch } from '../patch-schemas';
import type { RecordCache } from '../record-cache';

export interface PushContext {
  actor: User;
  records: RecordCache;
  writer: RecordWriter;
  /** The activities whose assignments' `actualUnits` are recalculated after the last change. */
  staleUnitsActivityIds: Set<string>;
}

export interface Edit<E extends Entity> {
  patch: Patch<E>;
  /** Null when the edit creates the record. */
  current: RecordByEntity[E] | null;
  /** The record with the patch applied. */
  next: RecordByEntity[E];
  /** The fields of the patch that differ from `current`. */
  changedFields: string[];
  /** The edit creates the record, or restores a deleted one. */
  isNew: boolean;
}

type Field<E extends Entity> = keyof RecordByEntity[E] & string;

/** What a push may do to one entity. A check refuses an edit by throwing `RuleViolationError`. */
export interface EntityRules<E extends Entity> {
  /** A patch may repeat these fields, but not change them. */
  immutableFields?: readonly Field<E>[];
  /** A patch may not set these fields to blank text. */
  requiredTextFields?: readonly Field<E>[];
  /** A patch that has one of these fields must have all of them. */
  fieldGroup?: readonly Field<E>[];
  /** The record's id must be the UUIDv5 of this key, and a patch must hold the whole record. */
  getNaturalKey?(record: RecordByEntity[E]): string;
  /** The values that a creating patch lacks. Without this function, a push creates no record. */
  getInitialValues?(
    context: PushContext,
    patch: Patch<E>,
  ): RecordPatch<E> | Promise<RecordPatch<E>>;
  authorize(context: PushContext, edit: Edit<E>): void | Promise<void>;
  /** Checks a creation or an update. */
  validate?(context: PushContext, edit: Edit<E>): void | Promise<void>;
  /** Without this function, a push deletes no record. */
  validateDeletion?(context: PushContext, record: RecordByEntity[E]): void | Promise<void>;
  /** The values to store for a creation or an update, if they differ from the patch. */
  resolveValues?(context: PushContext, edit: Edit<E>): RecordPatch<E>;
  /** Writes the other records that follow from the edit. It must not refuse it. */
  afterWrite?(context: PushContext, edit: Edit<E>): void | Promise<void>;
}
