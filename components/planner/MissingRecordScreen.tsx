import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { UnavailableRecordScreen } from '@/components/activity-detail/UnavailableRecordScreen';
import { text } from '@/locales';

/** Shown while `query` loads, when it fails, and when its record was deleted. */
export function MissingRecordScreen({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <UnavailableRecordScreen
      query={query}
      missingTitle={text.planner.missingTitle}
      missingMessage={text.planner.missingMessage}
    />
  );
}
