import type { ReactElement } from 'react';

import { TakePhotoButton } from '@/components/media/TakePhotoButton';
import { Button, FieldError, IconButton, Row, Stack } from '@/components/ui';
import type { ProgressForm } from '@/hooks/use-progress-form';
import { text } from '@/locales';

interface StatusFooterProps {
  activityId: string;
  form: ProgressForm;
  onAddNote: () => void;
}

export function StatusFooter({ activityId, form, onAddNote }: StatusFooterProps): ReactElement {
  const addNoteLabel = text.activityDetail.notebook.add;
  return (
    <Stack>
      <FieldError message={form.saveError} />
      <Row>
        <TakePhotoButton activityId={activityId} />
        {form.isEditable ? (
          <>
            <IconButton
              variant="secondary"
              icon="create-outline"
              label={addNoteLabel}
              onPress={onAddNote}
            />
            <Button
              isFlexible
              label={text.activityDetail.status.save}
              isDisabled={!form.canSave}
              isLoading={form.isSaving}
              onPress={form.save}
            />
          </>
        ) : (
          <Button
            isFlexible
            variant="secondary"
            icon="create-outline"
            label={addNoteLabel}
            onPress={onAddNote}
          />
        )}
      </Row>
    </Stack>
  );
}
