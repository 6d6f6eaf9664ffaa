import { skipToken, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { fetchActivityHistory, type HistoryEntry } from '@/api/history';
import { loadReferenceNames } from '@/store/queries/reference-names';
import type { Session } from '@/store/session';
import { describeHistoryEntry, type HistoryDescription } from '@/utils/history-description';

import { SERVER_QUERY_KEY } from './use-server-query';
import { useSession } from './use-session';

export type HistoryItem = HistoryEntry & HistoryDescription;

interface HistoryItemPage {
  items: HistoryItem[];
  nextBefore: number | null;
}

async function loadHistoryPage(
  session: Session,
  api: ApiClient,
  activityId: string,
  before: number | null,
): Promise<HistoryItemPage> {
  const { entries, nextBefore } = await fetchActivityHistory(api, activityId, before ?? undefined);
  const valueSets = entries.flatMap((entry) => [entry.oldValues, entry.newValues]);
  const namesById = await session.database.read((database) =>
    loadReferenceNames(database, valueSets),
  );
  const items = entries.map((entry) => ({ ...entry, ...describeHistoryEntry(entry, namesById) }));
  return { items, nextBefore };
}

/** Loads the server's history, newest first, and loads it again after each sync. */
export function useActivityHistory(activityId: string): UseInfiniteQueryResult<HistoryItem[]> {
  const session = useSession();
  const { server } = session;
  return useInfiniteQuery<HistoryItemPage, Error, HistoryItem[], string[], number | null>({
    queryKey: [SERVER_QUERY_KEY, 'activityHistory', activityId],
    queryFn: server
      ? ({ pageParam }) => loadHistoryPage(session, server.api, activityId, pageParam)
      : skipToken,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextBefore,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
