import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, IconButton, Row, Stack, Tag, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { NoteEditor } from '@/hooks/use-note-editor';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import type { Note } from '@/store/queries/notes';

/** A note beyond this length is cut at `COLLAPSED_LINE_COUNT` lines until the user expands it. */
const MAX_UNCUT_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;
const notebookText = text.activityDetail.notebook;

function NoteCard({ note, onEdit }: { note: Note; onEdit?: () => void }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { topic, body } = note.content;
  const isLong = body.length > MAX_UNCUT_LENGTH;
  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Text role="heading" variant="cardTitle" style={styles.topic}>
            {topic}
          </Text>
          {note.hasDraft && <Tag tone="warning" label={notebookText.draft} />}
          {onEdit && (
            <IconButton
              icon="create-outline"
              label={notebookText.editTopic(topic)}
              onPress={onEdit}
              style={styles.editButton}
            />
          )}
        </Row>
        <Text
          selectable
          color={body ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {body || notebookText.emptyBody}
        </Text>
        {isLong && (
          <Button
            variant="text"
            label={isExpanded ? notebookText.showLess : notebookText.showAll}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Stack>
    </Card>
  );
}

interface NotebookTabProps {
  detail: ActivityDetail;
  editor: NoteEditor;
}

export function NotebookTab({ detail, editor }: NotebookTabProps): ReactElement {
  const { notes, isEditable } = detail;
  const addAction = { label: notebookText.add, icon: 'add', onPress: editor.openNewNote } as const;
  if (notes.length === 0) {
    return (
      <EmptyState
        icon="reader-outline"
        title={notebookText.emptyTitle}
        message={isEditable ? notebookText.emptyMessage : undefined}
        action={isEditable ? addAction : undefined}
      />
    );
  }
  return (
    <>
      {isEditable && <Button {...addAction} variant="secondary" />}
      {notes.map((note) => (
        <NoteCard
          key={note.content.id}
          note={note}
          onEdit={isEditable ? () => editor.openNote(note) : undefined}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  topic: { flex: 1 },
  editButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
