import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NavigationBar, QueryBoundary, Screen } from '@/components/ui';
import type { TimesheetGrid } from '@/store/queries/timesheet-grid';

interface GridBoundaryProps {
  query: UseQueryResult<TimesheetGrid>;
  /** Renders the whole screen. */
  children: (grid: TimesheetGrid) => ReactElement;
}

/** Gives the loading and failed states a screen with a back button. */
export function GridBoundary({ query, children }: GridBoundaryProps): ReactElement {
  return query.data ? (
    children(query.data)
  ) : (
    <Screen header={<NavigationBar />}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
