import { and, eq } from 'drizzle-orm';

import type { NotebookTopic } from '@/domain/records';
import { noteDrafts, type NoteDraft } from '@/store/database/schema/note-drafts';
import { notebookTopics } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

export interface Note {
  /** Null for a new note, and for a draft whose topic was deleted. */
  savedTopic: NotebookTopic | null;
  /** The draft if there is one, and otherwise the saved topic. */
  content: NoteDraft;
  hasDraft: boolean;
}

/** Lists the drafts of new notes, then the saved topics. */
export async function listNotes({ database }: StoreContext, activityId: string): Promise<Note[]> {
  const topics = await database
    .select()
    .from(notebookTopics)
    .where(and(eq(notebookTopics.activityId, activityId), eq(notebookTopics.isDeleted, false)))
    .orderBy(notebookTopics.topic, notebookTopics.id);
  const drafts = await database
    .select()
    .from(noteDrafts)
    .where(eq(noteDrafts.activityId, activityId));

  const newNotes = drafts
    .filter((draft) => !topics.some((topic) => topic.id === draft.id))
    .map((draft) => ({ savedTopic: null, content: draft, hasDraft: true }));
  const savedNotes = topics.map((topic) => {
    const draft = drafts.find(({ id }) => id === topic.id);
    return { savedTopic: topic, content: draft ?? topic, hasDraft: draft !== undefined };
  });
  return [...newNotes, ...savedNotes];
}
