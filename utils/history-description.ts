import type { Entity } from '@/domain/entities';
import { text } from '@/locales';

import {
  formatFieldValue,
  getFieldLabel,
  selectDisplayedFields,
  type NamesById,
} from './field-values';

/** A new record lists all its fields; these are the ones that its title does not already give. */
const CREATION_FIELDS = ['body', 'value', 'lagHours'];
const historyText = text.activityDetail.history;

interface RecordChange {
  entity: Entity;
  action: keyof typeof historyText.actions;
  recordName: string | null;
  oldValues: Record<string, unknown>;
  newValues: Record<string, unknown>;
}

export interface FieldChange {
  label: string;
  /** Null when the record is new. */
  oldText: string | null;
  newText: string;
}

export interface HistoryDescription {
  title: string;
  changes: FieldChange[];
}

function formatTitle({ entity, action, recordName }: RecordChange): string {
  if (entity === 'attachment') {
    const noun = historyText.attachmentKinds[recordName ?? ''] ?? historyText.nouns.attachment;
    return `${historyText.actions[action]} ${noun}`;
  }
  const title = `${historyText.actions[action]} ${historyText.nouns[entity] ?? historyText.nouns.activity}`;
  return recordName ? text.common.labelValue(title, recordName) : title;
}

function listChangedFields({ action, oldValues, newValues }: RecordChange): string[] {
  const fields = selectDisplayedFields(Object.keys(newValues));
  switch (action) {
    case 'created':
      return fields.filter((field) => CREATION_FIELDS.includes(field) && newValues[field]);
    case 'updated':
      return fields.filter((field) => oldValues[field] !== newValues[field]);
    case 'deleted':
      return [];
  }
}

/** Turns a history entry into the text that users read. */
export function describeHistoryEntry(
  entry: RecordChange,
  namesById?: NamesById,
): HistoryDescription {
  const changes = listChangedFields(entry).map((field) => ({
    label: getFieldLabel(field),
    oldText:
      entry.action === 'created'
        ? null
        : formatFieldValue(field, entry.oldValues[field], namesById),
    newText: formatFieldValue(field, entry.newValues[field], namesById),
  }));
  return { title: formatTitle(entry), changes };
}
