import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { StoreTask } from '@/store/store-context';

import { useSession } from './use-session';

/** Queries whose key starts with this run again after every write, and when the date changes. */
export const LOCAL_QUERY_KEY = 'local';

/** `queryKey` names the query and holds each of its parameters. `query` returns null for "none". */
export function useLocalQuery<Result>(
  queryKey: QueryKey,
  query: StoreTask<Result>,
  options?: Pick<UseQueryOptions<Result>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Result> {
  const session = useSession();
  return useQuery({
    ...options,
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: () => session.runQuery(query),
  });
}
