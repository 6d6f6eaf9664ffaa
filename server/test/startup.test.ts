import { expect, onTestFinished, test } from 'vitest';

import { startDeployment } from './support/deployment';
import { createTestDatabase } from './support/test-database';

test('two processes start together on an empty database', async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(emptyDatabase.drop);
  const deployment = await startDeployment();

  const servers = await Promise.all(
    [1, 2].map(() => deployment.startServer({ DATABASE_URL: emptyDatabase.url })),
  );

  const responses = await Promise.all(servers.map((server) => server.sendRequest('/health')));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test('invalid settings stop the server with their names and without their values', async () => {
  const deployment = await startDeployment();
  const settings = { SMTP_URL: 'mail://user:secret@mail.invalid', MAIL_FROM: '' };

  const result = await deployment.spawnEntry('main', [], settings).waitForResult();

  expect(result).toEqual({
    exitCode: 1,
    output: [
      'Invalid environment variables:',
      '  SMTP_URL: must be an smtp:// or smtps:// URL',
      '  MAIL_FROM: is required',
    ].join('\n'),
  });
});

test('a missing database stops the server with the cause', async () => {
  const deployment = await startDeployment();
  await deployment.testDatabase.drop();

  const result = await deployment.spawnEntry('main', []).waitForResult();

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('does not exist') });
});
