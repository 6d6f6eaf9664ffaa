import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

function createQueryClient(): QueryClient {
  // `networkMode` keeps local reads and writes running offline. Data leaves the cache with its
  // screen, so that a form never opens on an outdated row.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

/** One cache per mounted session, so that no user sees another's data. */
export function useSessionQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}
