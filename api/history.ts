import { NetworkError, type ApiClient } from './client';
import type { components } from './schema';

export type HistoryEntry = components['schemas']['HistoryEntry'];

export interface HistoryPage {
  entries: HistoryEntry[];
  /** The `before` of the next, older page; null on the last page. */
  nextBefore: number | null;
}

export async function fetchActivityHistory(
  api: ApiClient,
  activityId: string,
  before: number | undefined,
): Promise<HistoryPage> {
  const page = await api.sendRequest((client) =>
    client.GET('/activities/{id}/history', {
      params: { path: { id: activityId }, query: { before } },
    }),
  );
  // A proxy can answer 200 with JSON of its own, or with no body.
  if (!Array.isArray(page?.entries)) {
    throw new NetworkError('The reply to GET /activities/{id}/history has no entries');
  }
  return page;
}
