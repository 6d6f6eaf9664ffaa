import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { useActivityFilters } from '@/hooks/use-activity-filters';
import { text } from '@/locales';

export function NoMatchesState({
  message = text.activities.noMatches.message,
}: {
  message?: string;
}): ReactElement {
  const { clearFilters } = useActivityFilters();
  return (
    <EmptyState
      icon="search-outline"
      title={text.activities.noMatches.title}
      message={message}
      action={{ label: text.activities.clearFilters, onPress: clearFilters }}
    />
  );
}
