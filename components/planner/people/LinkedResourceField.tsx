import type { ReactElement } from 'react';

import { describeResource } from '@/components/planner/options';
import { Banner, Dropdown } from '@/components/ui';
import { useActivityCountsByResource, useResources } from '@/hooks/use-people';
import { text } from '@/locales';
import { joinDetails } from '@/utils/format-text';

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
  const activityCounts = useActivityCountsByResource().data ?? {};
  const unlinked = resources.filter(({ resource, user }) => !user && resource.type === 'labor');
  const current = resources.filter(({ resource }) => resource.id === currentResourceId);
  if (unlinked.length === 0) {
    return null;
  }
  const options = [...current, ...unlinked].map(({ resource }) => ({
    value: resource.id,
    label: resource.name,
    description: joinDetails(
      describeResource({ resource, user: null }),
      text.planner.activityCount(activityCounts[resource.id] ?? 0),
    ),
  }));
  const isRelinking = currentResourceId !== undefined && dropdownProps.value !== currentResourceId;
  const lostActivityCount = isRelinking ? (activityCounts[currentResourceId] ?? 0) : 0;
  return (
    <>
      <Dropdown
        {...dropdownProps}
        label={peopleText.linkedResource}
        hint={peopleText.linkedResourceHint}
        placeholder={peopleText.newResource}
        options={options}
      />
      {lostActivityCount > 0 && (
        <Banner
          tone="warning"
          message={peopleText.relinkWarning(text.planner.activityCount(lostActivityCount))}
          detail={peopleText.relinkAdvice}
        />
      )}
    </>
  );
}
