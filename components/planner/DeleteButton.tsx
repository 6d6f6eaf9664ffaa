import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';
import type { FormSave } from '@/hooks/use-form-save';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

interface DeleteButtonProps<Input> {
  label: string;
  recordName: string;
  message?: string;
  deletion: FormSave<Input>;
  input: Input;
  onDeleted: () => void;
}

/** Asks for confirmation, and shows a refusal in the same sheet. */
export function DeleteButton<Input>({
  label,
  recordName,
  message,
  deletion,
  input,
  onDeleted,
}: DeleteButtonProps<Input>): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { isLicenseInactive } = useProfile();
  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={label}
        isDisabled={isLicenseInactive}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isVisible={isAsking}
        isDestructive
        title={text.planner.deleteTitle(recordName)}
        message={message}
        confirmLabel={text.common.delete}
        isLoading={deletion.isSaving}
        error={deletion.saveError}
        onConfirm={() => deletion.save(input, onDeleted)}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
