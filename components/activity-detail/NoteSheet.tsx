import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet, FieldError, FormTextField, Row, Sheet } from '@/components/ui';
import { isPlanner } from '@/domain/permissions';
import { useNoteForm } from '@/hooks/use-note-form';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { Note } from '@/store/queries/notes';

const notebookText = text.activityDetail.notebook;

interface NoteSheetProps {
  note: Note;
  subtitle: string;
  onClose: () => void;
}

export function NoteSheet({ note, subtitle, onClose }: NoteSheetProps): ReactElement {
  const { user } = useProfile();
  const form = useNoteForm(note, onClose);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const { savedTopic } = note;

  const footer = (
    <>
      <FieldError message={form.saveError} />
      <Row>
        {form.hasDraft && (
          <Button
            variant="secondary"
            label={text.common.discard}
            onPress={() => setConfirmation('discard')}
          />
        )}
        <Button
          isFlexible
          label={notebookText.save}
          isDisabled={!form.hasDraft}
          isLoading={form.isSaving}
          onPress={form.save}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      isVisible
      title={savedTopic ? notebookText.editNote : notebookText.newNote}
      subtitle={subtitle}
      footer={footer}
      onClose={form.closeWithDraft}
    >
      <FormTextField
        control={form.control}
        name="topic"
        rules={{ validate: (topic) => topic.trim() !== '' || notebookText.topicRequired }}
        label={notebookText.topic}
        onChangeText={form.storeDraft}
      />
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="body"
        rules={{
          validate: (body) =>
            savedTopic !== null || body.trim() !== '' || notebookText.bodyRequired,
        }}
        label={notebookText.body}
        onChangeText={form.storeDraft}
      />
      {savedTopic && isPlanner(user) && (
        <Button
          variant="text"
          icon="trash-outline"
          label={notebookText.delete}
          onPress={() => setConfirmation('delete')}
        />
      )}
      <ConfirmSheet
        isVisible={confirmation === 'discard'}
        isDestructive
        title={notebookText.discardTitle}
        message={text.common.discardMessage}
        confirmLabel={notebookText.discardDraft}
        cancelLabel={text.common.keepEditing}
        onConfirm={form.discardDraft}
        onCancel={() => setConfirmation(null)}
      />
      <ConfirmSheet
        isVisible={confirmation === 'delete'}
        isDestructive
        title={notebookText.deleteTitle(note.content.topic)}
        message={notebookText.deleteMessage}
        confirmLabel={text.common.delete}
        isLoading={form.isSaving}
        error={form.saveError}
        onConfirm={form.deleteNote}
        onCancel={() => setConfirmation(null)}
      />
    </Sheet>
  );
}
