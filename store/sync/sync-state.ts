import type { Database } from '@/store/database/local-database';
import { syncState, type SyncState } from '@/store/database/schema/sync';

export async function getSyncState(database: Database): Promise<SyncState> {
  const [state] = await database.select().from(syncState);
  if (!state) {
    throw new Error('The syncState table has no row');
  }
  return state;
}
