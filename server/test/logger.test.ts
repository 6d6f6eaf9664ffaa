import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { useTestServer } from './support/test-server';

const server = useTestServer();

test('a failed query is logged with its SQLSTATE and without its values', async () => {
  const err = await server.database
    .execute(sql`select ${'private text'}::uuid`)
    .catch((error) => error);

  server.dependencies.logger.error({ err }, 'Request failed');

  expect(JSON.parse(server.logLines.at(-1)).err.cause.code).toBe('22P02');
  expect(server.logLines.at(-1)).not.toContain('private text');
});
