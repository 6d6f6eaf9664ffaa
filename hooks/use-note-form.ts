import { useForm, type Control } from 'react-hook-form';

import { text } from '@/locales';
import type { Database } from '@/store/database/local-database';
import { deleteNote, deleteNoteDraft, saveNote, saveNoteDraft } from '@/store/mutations/notes';
import type { Note } from '@/store/queries/notes';
import { formatErrorCause } from '@/utils/format-text';

import { useFormSave } from './use-form-save';
import { useSession } from './use-session';
import { useToast } from './use-toast';

type NoteValues = Pick<Note['content'], 'topic' | 'body'>;

export interface NoteForm {
  control: Control<NoteValues>;
  hasDraft: boolean;
  isSaving: boolean;
  saveError: string | null;
  /** Call after each change of a field. */
  storeDraft(): void;
  closeWithDraft(): void;
  discardDraft(): void;
  deleteNote(): void;
  save(): void;
}

/** Stores every keystroke as a draft, so that the text survives closing the sheet or the app. */
export function useNoteForm(note: Note, onClose: () => void): NoteForm {
  const session = useSession();
  const showToast = useToast();
  const saving = useFormSave(saveNote);
  const deletion = useFormSave(deleteNote);
  const { id, topic, body } = note.content;
  const { control, formState, getValues, handleSubmit } = useForm<NoteValues>({
    defaultValues: { topic, body },
  });

  function isWorthKeeping(values: NoteValues): boolean {
    return note.savedTopic
      ? values.topic !== note.savedTopic.topic || values.body !== note.savedTopic.body
      : values.body.trim() !== '';
  }

  function writeDraft(database: Database): Promise<void> {
    const values = getValues();
    return isWorthKeeping(values)
      ? saveNoteDraft(database, { ...note.content, ...values })
      : deleteNoteDraft(database, id);
  }

  function showError(error: Error): void {
    showToast({ message: formatErrorCause(error), icon: 'alert-circle' });
  }

  function closeAfterWrite(write: (database: Database) => Promise<void>): Promise<void> {
    return session.runMutation(({ database }) => write(database), 'background').then(onClose);
  }

  function reportKeptDraft(): void {
    if (isWorthKeeping(getValues())) {
      showToast({ message: text.activityDetail.notebook.draftKept, icon: 'document-text-outline' });
    }
  }

  return {
    control,
    hasDraft: note.hasDraft || formState.isDirty,
    isSaving: saving.isSaving || deletion.isSaving,
    saveError: saving.saveError ?? deletion.saveError,
    // A direct write, because `runMutation` would run every mounted query again for each keystroke.
    storeDraft: () => void session.database.write(writeDraft).catch(showError),
    closeWithDraft: () => void closeAfterWrite(writeDraft).then(reportKeptDraft, showError),
    discardDraft: () =>
      void closeAfterWrite((database) => deleteNoteDraft(database, id)).catch(showError),
    deleteNote: () => deletion.save(id, onClose),
    save: handleSubmit((values) => saving.save({ ...note.content, ...values }, onClose)),
  };
}
