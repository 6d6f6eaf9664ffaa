import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FieldError, FormTextField, Sheet } from '@/components/ui';
import { MAX_DOCUMENT_TITLE_LENGTH } from '@/domain/media';
import { useAddDocumentLink, validateLinkAddress, validateLinkTitle } from '@/hooks/use-documents';
import { useSavedFeedback } from '@/hooks/use-saved-feedback';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

interface AddLinkSheetProps {
  activityId: string;
  onClose: () => void;
}

/** Mount it to open it. */
export function AddLinkSheet({ activityId, onClose }: AddLinkSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({ defaultValues: { title: '', url: '' } });
  const addLink = useAddDocumentLink();
  const confirmSave = useSavedFeedback();

  function finishSave(): void {
    onClose();
    confirmSave();
  }

  const submitForm = handleSubmit((values) =>
    addLink.mutate({ ...values, activityId }, { onSuccess: finishSave }),
  );

  return (
    <Sheet
      isVisible
      title={text.documents.addLink}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={text.common.save} isLoading={addLink.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={text.documents.linkTitle}
        maxLength={MAX_DOCUMENT_TITLE_LENGTH}
        rules={{ validate: (title) => validateLinkTitle(title)?.message }}
      />
      <FormTextField
        control={control}
        name="url"
        label={text.documents.linkAddress}
        placeholder={text.documents.linkAddressPlaceholder}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        rules={{ validate: (url) => validateLinkAddress(url)?.message }}
      />
      <FieldError message={addLink.error && formatErrorCause(addLink.error)} />
    </Sheet>
  );
}
