import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  /** The result of a TanStack query. */
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Keeps loaded data on screen when a refetch fails, so that an open form keeps its input. */
export function QueryBoundary<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState cause={query.error} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
}
