import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { selectAllRecords } from '../../src/db/record-queries';
import { buildPhotoFields, uploadFile } from '../attachments/support';
import { startDeployment } from '../support/deployment';
import { startGeocoderStub, STUB_COORDINATES } from '../support/geocoder-stub';
import { createSignInLink, obtainAuthorizationCode } from '../support/sign-in';
import { buildActivity } from '../sync/support/factories';
import { createSite } from '../sync/support/site';

test('while SMTP is down, sign-in says so with or without an account', async () => {
  const server = await (await startDeployment()).startServer();
  const { user } = await server.createUser();
  await server.inbox.stop();

  for (const email of [user.email, 'stranger@example.com']) {
    const response = await server.postForm(createSignInLink().path, { email });

    expect(response.status).toBe(503);
    expect(await response.text()).toContain('cannot send e-mail right now');
  }
});

test('a user invited while SMTP is down signs in once it is back', async () => {
  const server = await (await startDeployment()).startServer();
  const { planner } = await createSite(server);
  const invitation = { name: 'Sam Lee', email: 'sam@example.com', role: 'member' };

  await server.inbox.stop();
  const reply = await (await planner.postJson('/users', invitation)).json();
  await server.inbox.start();

  expect(reply.isInvitationSent).toBe(false);
  const grant = await obtainAuthorizationCode(server, invitation.email);
  expect((await server.postJson('/auth/token', grant)).status).toBe(200);
});

test('an address saved while the geocoder is down is located later, across a restart', async () => {
  const geocoder = await startGeocoderStub();
  onTestFinished(geocoder.stop);
  const server = await (await startDeployment()).startServer({ GEOCODER_URL: geocoder.url });
  const { planner, project } = await createSite(server);

  await geocoder.stop();
  const { id } = await planner.apply(buildActivity(project, { locationText: '1 Harbour Road' }));
  await expect
    .poll(() => planner.getJson(`/activities/${id}/geocoding`))
    .toEqual({ state: 'unavailable' });
  await server.stop('SIGKILL');
  await geocoder.start();
  await server.startAgain();

  await expect.poll(() => planner.pullRecord('activity', id)).toMatchObject(STUB_COORDINATES);
});

test('a failed media write creates no attachment, and the retry does', async () => {
  const deployment = await startDeployment();
  const { member, activity } = await createSite(await deployment.startServer());
  const fields = buildPhotoFields(activity.id);
  const content = Buffer.alloc(512 * 1024);
  // A file at the directory's path fails the write for root too, unlike a permission change.
  const filesDirectory = path.join(deployment.mediaDirectory, 'files');
  await writeFile(filesDirectory, '');

  const failedResponse = await uploadFile(member, fields, { content });
  const attachmentsAfterFailure = await selectAllRecords(deployment.database, 'attachment');
  await rm(filesDirectory);

  expect(failedResponse.status).toBeGreaterThanOrEqual(500);
  expect(attachmentsAfterFailure).toEqual([]);
  expect((await uploadFile(member, fields, { content })).status).toBe(201);
});
