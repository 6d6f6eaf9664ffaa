import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { authorizationCodes, sessions } from '../../src/db/schema/auth';
import { createApiClient } from '../support/api-client';
import { obtainAuthorizationCode } from '../support/sign-in';
import { useTestServer } from '../support/test-server';
import { updateUser } from '../support/test-user';

const server = useTestServer();

describe('POST /auth/token', () => {
  test('returns the user and a token that works', async () => {
    const { user } = await server.createUser();
    const grant = await obtainAuthorizationCode(server, user.email);

    const body = await (await server.postJson('/auth/token', grant)).json();

    expect(body.user).toEqual(user);
    expect((await createApiClient(server.url, body.token).sendRequest('/changes')).status).toBe(
      200,
    );
  });

  test('refuses a wrong code verifier', async () => {
    const { user } = await server.createUser();
    const { code } = await obtainAuthorizationCode(server, user.email);

    const response = await server.postJson('/auth/token', { code, codeVerifier: 'other' });

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: 'unauthorized' });
  });

  test('refuses a used code', async () => {
    const { user } = await server.createUser();
    const grant = await obtainAuthorizationCode(server, user.email);
    await server.postJson('/auth/token', grant);

    expect((await server.postJson('/auth/token', grant)).status).toBe(401);
  });

  test('refuses an expired code', async () => {
    const { user } = await server.createUser();
    const grant = await obtainAuthorizationCode(server, user.email);
    await server.database.update(authorizationCodes).set({ expiresAt: sql`now()` });

    expect((await server.postJson('/auth/token', grant)).status).toBe(401);
  });

  test('reports an inactive license', async () => {
    const { user } = await server.createUser();
    await updateUser(server.dependencies, user, { isLicenseActive: false });
    const grant = await obtainAuthorizationCode(server, user.email);

    const response = await server.postJson('/auth/token', grant);

    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ code: 'license_inactive' });
  });
});

describe('a token', () => {
  test.each([undefined, 'unknown-token'])('is required: %s gives 401', async (token) => {
    const response = await createApiClient(server.url, token).sendRequest('/changes');

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: 'unauthorized' });
  });

  test('is not stored', async () => {
    const { token } = await server.createUser();

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  test('stops working when it expires', async () => {
    const member = await server.createUser();
    await server.database.update(sessions).set({ expiresAt: sql`now()` });

    expect((await member.sendRequest('/changes')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const member = await server.createUser();
    await server.database.update(sessions).set({ expiresAt: sql`now() + interval '1 day'` });

    await member.sendRequest('/changes');

    const [session] = await server.database
      .select({ remainingDays: sql`round(extract(epoch from expires_at - now()) / 86400)::int` })
      .from(sessions)
      .where(eq(sessions.userId, member.user.id));
    expect(session.remainingDays).toBe(90);
  });

  test('is refused while the license is inactive', async () => {
    const member = await server.createUser();
    await updateUser(server.dependencies, member.user, { isLicenseActive: false });

    const response = await member.sendRequest('/changes');

    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ code: 'license_inactive' });
  });

  test('works again after reactivation', async () => {
    const member = await server.createUser();
    const user = await updateUser(server.dependencies, member.user, { isLicenseActive: false });

    await updateUser(server.dependencies, user, { isLicenseActive: true });

    expect((await member.sendRequest('/changes')).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  test.each([true, false])(
    'revokes the token when isLicenseActive is %s',
    async (isLicenseActive) => {
      const member = await server.createUser();
      await updateUser(server.dependencies, member.user, { isLicenseActive });

      const response = await member.sendRequest('/auth/sign-out', { method: 'POST' });

      expect(response.status).toBe(204);
      expect((await member.sendRequest('/changes')).status).toBe(401);
    },
  );

  test("keeps the user's other devices signed in", async () => {
    const member = await server.createUser();
    const otherToken = await server.dependencies.sessions.createToken(member.user.id, 3600);

    await member.sendRequest('/auth/sign-out', { method: 'POST' });

    expect((await createApiClient(server.url, otherToken).sendRequest('/changes')).status).toBe(
      200,
    );
  });
});
