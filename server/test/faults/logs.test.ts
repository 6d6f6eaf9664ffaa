import { expect, test } from 'vitest';

import { startDeployment } from '../support/deployment';
import { createSignInLink, getLocation, requestCode } from '../support/sign-in';
import { buildNote } from '../sync/support/factories';
import { createDevice } from '../sync/support/device';
import { createSite } from '../sync/support/site';
import { connectSocket } from '../sync/support/sockets';

const NOTE_TEXT = 'Confidential: the crane failed its inspection';

test('the log of a sign-in and a sync holds no token, code or note text', async () => {
  const server = await (await startDeployment()).startServer({ LOG_LEVEL: 'debug' });
  const { member, activity } = await createSite(server);
  const link = createSignInLink();

  const { codePath, mailedCode } = await requestCode(server, member.user.email, link);
  const redirectUrl = new URL(getLocation(await server.postForm(codePath, { code: mailedCode })));
  const grant = { code: redirectUrl.searchParams.get('code'), codeVerifier: link.codeVerifier };
  const session = await (await server.postJson('/auth/token', grant)).json();
  await connectSocket(server.url, session.token);
  await createDevice(server.url, session).apply(buildNote(activity.id, NOTE_TEXT));
  await server.stop('SIGTERM');

  const { output } = await server.waitForResult();
  const requestId = new URL(codePath, server.url).searchParams.get('request');
  const secrets = [requestId, grant.code, grant.codeVerifier, session.token, NOTE_TEXT];
  expect(output).toContain('"path":"/auth/token"');
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
  // A process id can have the same digits.
  expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b${mailedCode}\\b`));
});

test('the log of a failed write names the cause and omits the row', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { member, activity } = await createSite(server);
  await deployment.database.execute(
    'alter table notebook_topics add constraint refuse_rows check (false)',
  );

  await member.postJson('/sync', {
    deviceId: member.deviceId,
    changes: [buildNote(activity.id, NOTE_TEXT)],
  });
  await server.stop('SIGTERM');

  const { output } = await server.waitForResult();
  expect(output).toContain('refuse_rows');
  expect(output).not.toContain(NOTE_TEXT);
});
