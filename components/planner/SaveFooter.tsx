import type { ReactElement } from 'react';

import { Button, FieldError, Stack } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

export interface SaveFooterProps {
  saveLabel?: string;
  isSaving?: boolean;
  saveError?: string | null;
  onSave: () => void;
}

export function SaveFooter({
  saveLabel = text.common.save,
  isSaving,
  saveError,
  onSave,
}: SaveFooterProps): ReactElement {
  const { isLicenseInactive } = useProfile();
  return (
    <Stack>
      <FieldError message={saveError} />
      <Button
        label={saveLabel}
        isLoading={isSaving}
        isDisabled={isLicenseInactive}
        onPress={onSave}
      />
    </Stack>
  );
}
