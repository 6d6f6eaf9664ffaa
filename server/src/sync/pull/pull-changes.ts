import { NIL as NIL_UUID } from 'uuid';
import { MAX_PULL_RECORD_COUNT } from '../../../../domain/limits';
import type { Actor } from '../../../../domain/permissions';
import type { Database } from '../../db/database';
import { formatCursor, parseCursor, type Cursor } from './cursor';
import { selectPage } from './page-query';

interface FeedState extends Actor {
  headSequence: number;
  resetSequence: number;
  isCommitKnown: boolean;
}

// The role is read in the same snapshot as the reset, so a page never pairs an old role with the
// reset that replaced it.
const FEED_STATE_SQL = `
  select
    id, role, resource_id as "resourceId",
    (select max(sequence) from commits)::float8 as "headSequence",
    coalesce((select sequence from feed_resets where user_id = $1), 0)::float8 as "resetSequence",
    exists(select from commits where sequence = $2 and id = $3) as "isCommitKnown"
  from users where id = $1`;

async function selectFeedState(
  database: Database,
  userId: string,
  cursor: Cursor | null,
): Promise<FeedState> {
  const { rows } = await database.$client.query<FeedState>({
    name: 'select-feed-state',
    text: FEED_STATE_SQL,
    values: [userId, cursor?.commitSequence ?? 0, cursor?.commitId ?? NIL_UUID],
  });
  const [state] = rows;
  if (!state) {
    throw new Error(`User ${userId} does not exist`);
  }
  return state;
}

function formatReply(
  recordsJson: string,
  cursor: Cursor,
  hasMore: boolean,
  isReset: boolean,
): string {
  const cursorJson = JSON.stringify(formatCursor(cursor));
  const flagsJson = `"hasMore":${hasMore},"isReset":${isReset}`;
  return `{"records":{${recordsJson}},"cursor":${cursorJson},${flagsJson}}`;
}

/** Returns the reply of `GET /changes` as JSON text. */
export async function pullChanges(
  database: Database,
  userId: string,
  since: string | undefined,
): Promise<string> {
  const sentCursor = since === undefined ? null : parseCursor(since);
  const state = await selectFeedState(database, userId, sentCursor);
  const { resetSequence } = state;
  const cursor =
    state.isCommitKnown && sentCursor?.resetSequence === resetSequence ? sentCursor : null;
  if (cursor?.sequence === state.headSequence) {
    return formatReply('', cursor, false, false);
  }

  const page = await selectPage(database, state, cursor?.sequence ?? 0);
  const { commitSequence, commitId } = page;
  const hasMore = page.recordCount === MAX_PULL_RECORD_COUNT && page.lastSequence < commitSequence;
  const sequence = hasMore ? page.lastSequence : commitSequence;
  const nextCursor = { sequence, resetSequence, commitSequence, commitId };
  return formatReply(page.recordsJson, nextCursor, hasMore, cursor === null);
}
