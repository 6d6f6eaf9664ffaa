import { and, eq } from 'drizzle-orm';

import { isPlanner, PLANNER_ONLY } from '@/domain/permissions';
import { assertValid } from '@/domain/rule-violation';
import { replaceRows } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { noteDrafts, type NoteDraft } from '@/store/database/schema/note-drafts';
import { notebookTopics } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { requireEditableActivity } from './editable-activity';
import { createDeleteEdit, createPutEdit, createUpdateEdit, saveEdits } from './record-edits';

export function saveNoteDraft(database: Database, draft: NoteDraft): Promise<void> {
  return replaceRows(database, noteDrafts, [draft]);
}

export async function deleteNoteDraft(database: Database, noteId: string): Promise<void> {
  await database.delete(noteDrafts).where(eq(noteDrafts.id, noteId));
}

/** Saves `draft` to its topic, or as a new topic if it has none, and deletes the stored draft. */
export async function saveNote(context: StoreContext, draft: NoteDraft): Promise<void> {
  const { id, activityId, version, versionId } = draft;
  await requireEditableActivity(context, activityId);
  const [savedTopic] = await context.database
    .select({ id: notebookTopics.id })
    .from(notebookTopics)
    .where(and(eq(notebookTopics.id, id), eq(notebookTopics.isDeleted, false)));
  const fields = { topic: draft.topic.trim(), body: draft.body.trim() };
  await saveEdits(context, [
    savedTopic
      ? createUpdateEdit('notebookTopic', id, fields, { version, versionId })
      : createPutEdit('notebookTopic', context.createId(), { activityId, ...fields }),
  ]);
  await deleteNoteDraft(context.database, id);
}

export async function deleteNote(context: StoreContext, noteId: string): Promise<void> {
  assertValid(isPlanner(context.user) ? null : PLANNER_ONLY);
  await saveEdits(context, [createDeleteEdit('notebookTopic', noteId)]);
  await deleteNoteDraft(context.database, noteId);
}
