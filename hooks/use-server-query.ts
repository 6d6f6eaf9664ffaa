import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';

import { useSession } from './use-session';

/** Queries whose key starts with this run again after every successful sync. */
export const SERVER_QUERY_KEY = 'server';

/** Reads data that only the server has. In the demo it never runs and stays pending. */
export function useServerQuery<Result>(
  queryKey: QueryKey,
  query: (api: ApiClient) => Promise<Result>,
): UseQueryResult<Result> {
  const { server } = useSession();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, ...queryKey],
    queryFn: server ? () => query(server.api) : skipToken,
  });
}
