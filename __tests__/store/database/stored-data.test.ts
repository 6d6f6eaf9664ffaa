import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Device } from '@/__tests__/support/device';
import { createFakeServices } from '@/__tests__/support/services';
import { ENTITIES } from '@/domain/entities';
import type { ServerAccount } from '@/store/auth/account';
import migrationScripts from '@/store/database/migrations/scripts.json';
import { TABLE_BY_ENTITY } from '@/store/database/record-tables';
import { noteDrafts } from '@/store/database/schema/note-drafts';
import { activities } from '@/store/database/schema/records';
import { reminders } from '@/store/database/schema/reminders';
import { uploads } from '@/store/database/schema/uploads';
import { keepTheirs } from '@/store/mutations/sync-problems';
import { getDatabaseFileName } from '@/store/session';
import { takePushBatch } from '@/store/sync/push';

// Each file is `sqlite3 .dump` of a planner's phone, named after its `user_version`. It has a row in
// every table, a conflict (60% against 45%), a rejection, and 7.5 h that are still queued.
const DUMPS_DIRECTORY = join(__dirname, 'dumps');
const dumpNames = readdirSync(DUMPS_DIRECTORY);

async function openDump(dumpName: string) {
  const services = createFakeServices();
  const dump = readFileSync(join(DUMPS_DIRECTORY, dumpName), 'utf8');
  const [, userId] = /^-- userId: (\S+)/.exec(dump) ?? [];
  const account: ServerAccount = {
    kind: 'server',
    serverAddress: 'https://a.test',
    userId,
    token: '',
  };
  const connection = await services.sqlite.openDatabase(getDatabaseFileName(account));
  await connection.executeScript(`${dump}\nPRAGMA user_version = ${parseInt(dumpName, 10)};`);
  await connection.close();
  return Device.open(account, services);
}

test('the current schema has a dump', () => {
  expect(dumpNames).toContain(`${migrationScripts.length}.sql`);
});

describe.each(dumpNames)('the dump %s', (dumpName) => {
  test('opens with readable rows in every table', async () => {
    const { session } = await openDump(dumpName);
    const tables = [
      ...ENTITIES.map((entity) => TABLE_BY_ENTITY[entity]),
      noteDrafts,
      reminders,
      uploads,
    ];

    for (const table of tables) {
      expect(await session.database.read((db) => db.select().from(table))).not.toEqual([]);
    }
  });

  test('keeps its conflict and its rejection', async () => {
    const device = await openDump(dumpName);

    expect(await device.getQueueCounts()).toMatchObject({ conflictCount: 1, rejectionCount: 1 });
  });

  test('still sends its queued hours', async () => {
    const { session } = await openDump(dumpName);

    expect(await session.database.write(takePushBatch)).toMatchObject([
      { entity: 'timeEntry', patch: { hours: 7.5 } },
    ]);
  });

  test('rebuilds a row from its pulled copy', async () => {
    const device = await openDump(dumpName);

    await device.runMutation(keepTheirs, (await device.listConflicts())[0]);

    const rows = await device.session.database.read((db) => db.select().from(activities));
    expect(rows).toContainEqual(expect.objectContaining({ percentComplete: 45 }));
  });
});
