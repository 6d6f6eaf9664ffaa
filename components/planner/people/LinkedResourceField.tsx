import type { ReactElement } from 'react';

import { createResourceOptions } from '@/components/planner/options';
import { Dropdown } from '@/components/ui';
import { useResources } from '@/hooks/use-people';
import { text } from '@/locales';

const peopleText = text.planner.people;

interface LinkedResourceFieldProps {
  /** The resource that the person has now. It stays among the options. */
  currentResourceId?: string;
  value: string | null;
  onChange: (resourceId: string) => void;
  onClear?: () => void;
}

/** Offers the labor resources without an account. Renders nothing when there is none. */
export function LinkedResourceField({
  currentResourceId,
  ...dropdownProps
}: LinkedResourceFieldProps): ReactElement | null {
  const resources = useResources().data ?? [];
  const unlinked = resources.filter(({ resource, user }) => !user && resource.type === 'labor');
  const current = resources
    .filter(({ resource }) => resource.id === currentResourceId)
    .map(({ resource }) => ({ resource, user: null }));
  if (unlinked.length === 0) {
    return null;
  }
  return (
    <Dropdown
      {...dropdownProps}
      label={peopleText.linkedResource}
      hint={peopleText.linkedResourceHint}
      placeholder={peopleText.newResource}
      options={createResourceOptions([...current, ...unlinked])}
    />
  );
}
