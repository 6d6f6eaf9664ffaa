import { useState } from 'react';

import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import type { Note } from '@/store/queries/notes';
import { formatDate } from '@/utils/format-date';

import { useProfile } from './use-profile';
import { useServices } from './use-services';

export interface NoteEditor {
  /** The note as it was when its sheet opened; null while the sheet is closed. */
  editedNote: Note | null;
  openNote(note: Note): void;
  /** Resumes the draft of a new note if there is one. */
  openNewNote(): void;
  closeNote(): void;
}

export function useNoteEditor({ activity, notes }: ActivityDetail): NoteEditor {
  const { crypto } = useServices();
  const { today } = useProfile();
  const [editedNote, setEditedNote] = useState<Note | null>(null);

  function createEmptyNote(): Note {
    const content = {
      id: crypto.createUuid(),
      activityId: activity.id,
      topic: text.activityDetail.notebook.defaultTopic(formatDate(today)),
      body: '',
      version: 0,
      versionId: null,
    };
    return { savedTopic: null, content, hasDraft: false };
  }

  return {
    editedNote,
    openNote: setEditedNote,
    openNewNote: () => setEditedNote(notes.find((note) => !note.savedTopic) ?? createEmptyNote()),
    closeNote: () => setEditedNote(null),
  };
}
