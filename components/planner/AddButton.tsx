import type { ReactElement } from 'react';

import { IconButton, type ButtonAction } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';

/** The round button in a header that creates a record. */
export function AddButton({ label, icon = 'add', onPress }: ButtonAction): ReactElement {
  const { isLicenseInactive } = useProfile();
  return (
    <IconButton
      variant="primary"
      icon={icon}
      label={label}
      isDisabled={isLicenseInactive}
      onPress={onPress}
    />
  );
}
