import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { WRITE_LOCK_KEY } from '../../db/advisory-locks';
import { insertRows } from '../../db/bulk-insert';
import { wrapConnection, type Database } from '../../db/database';
import { commits } from '../../db/schema/sync';
import type { CommitNotice, EventServer } from '../events/event-server';
import { resetFeeds, selectUserIds } from './audience-queries';
import { RecordWriter, type Author } from './record-writer';

export const SYSTEM_AUTHOR: Author = { userId: null };

export interface WriteDependencies {
  database: Database;
  /** Without it, devices see the write at their next pull. */
  events?: Pick<EventServer, 'publishCommit'>;
}

/**
 * The only way to write synced records. One lock orders all write transactions, so sequence
 * numbers become visible in order and a pull cannot skip a row. `write` runs under that lock and
 * must do no parsing, network or file I/O. If it throws, nothing is written.
 */
export async function runWriteTransaction<Result>(
  { database, events }: WriteDependencies,
  author: Author,
  write: (writer: RecordWriter) => Result | Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let result: Result;
  let notice: CommitNotice | null;
  try {
    const firstSequence = await beginTransaction(client);
    const writer = new RecordWriter(wrapConnection(client), author, firstSequence);
    result = await write(writer);
    notice = await commitTransaction(writer, writer.lastSequence > firstSequence);
  } catch (error) {
    await rollBackAndRelease(client);
    throw error;
  }
  client.release();
  if (notice) {
    events?.publishCommit(notice);
  }
  return result;
}

/** Returns the last sequence number in use. */
async function beginTransaction(client: PoolClient): Promise<number> {
  const [, , { rows }] = await Promise.all([
    client.query('begin isolation level read committed'),
    client.query(`select pg_advisory_xact_lock(${WRITE_LOCK_KEY})`),
    client.query<{ sequence: string | null }>('select max(sequence) as sequence from commits'),
  ]);
  return Number(rows[0]?.sequence ?? 0);
}

/** The statements are pipelined. After a failed one, PostgreSQL turns `commit` into a rollback. */
async function commitTransaction(
  writer: RecordWriter,
  hasWrites: boolean,
): Promise<CommitNotice | null> {
  const { database, audience, lastSequence } = writer;
  const statements = [
    writer.flush(),
    insertRows(database, commits, hasWrites ? [{ sequence: lastSequence, id: randomUUID() }] : []),
    resetFeeds(database, audience.resets, lastSequence),
    audience.readers.isEveryone ? [] : selectUserIds(database, audience.readers),
    selectUserIds(database, audience.timesheetReaders),
    database.$client.query('commit'),
  ] as const;
  // Once all have settled, the error thrown is the first in statement order, which is the cause.
  await Promise.allSettled(statements);
  const [, , resetUserIds, readerIds, timesheetReaderIds] = await Promise.all(statements);
  if (!hasWrites) {
    return null;
  }
  return {
    isReadByEveryone: audience.readers.isEveryone,
    readerIds: [...new Set([...resetUserIds, ...readerIds])],
    timesheetReaderIds,
    deactivatedUserIds: [...audience.deactivatedUserIds],
    pushingDevices: audience.pushingDevices,
  };
}

async function rollBackAndRelease(client: PoolClient): Promise<void> {
  try {
    await client.query('rollback');
    client.release();
  } catch {
    client.release(true);
  }
}
