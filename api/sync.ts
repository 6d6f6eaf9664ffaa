import { NetworkError, type ApiClient } from './client';
import type { paths } from './schema';

type JsonBody<Message extends { content: { 'application/json': unknown } }> =
  Message['content']['application/json'];

export type PushChange = JsonBody<paths['/sync']['post']['requestBody']>['changes'][number];
export type PushResult = JsonBody<paths['/sync']['post']['responses'][200]>['results'][number];
export type PullPage = JsonBody<paths['/changes']['get']['responses'][200]>;

export async function pushChanges(
  api: ApiClient,
  deviceId: string,
  changes: PushChange[],
): Promise<PushResult[]> {
  const reply = await api.sendRequest((client) =>
    client.POST('/sync', { body: { deviceId, changes } }),
  );
  // A proxy can answer 200 with JSON of its own, or with no body.
  if (!changes.every((change, index) => reply?.results?.[index]?.id === change.id)) {
    throw new NetworkError('The reply to POST /sync does not have one result per change');
  }
  return reply.results;
}

export async function pullChanges(api: ApiClient, cursor: string | null): Promise<PullPage> {
  const page = await api.sendRequest((client) =>
    client.GET('/changes', { params: { query: { since: cursor ?? undefined } } }),
  );
  if (typeof page?.cursor !== 'string' || !page.records) {
    throw new NetworkError('The reply to GET /changes is not a page of the feed');
  }
  return page;
}
