import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { MAX_CODE_ATTEMPT_COUNT } from '../../src/auth/sign-in-requests';
import { signInRequests } from '../../src/db/schema/auth';
import { createSignInLink, getLocation, readMailedCode, requestCode } from '../support/sign-in';
import { useTestServer } from '../support/test-server';

const PREVIEW_REDIRECT_URI = 'http://localhost:8081/callback';

const server = useTestServer({ AUTH_REDIRECT_URIS: PREVIEW_REDIRECT_URI });

async function requestCodeForNewUser(link = createSignInLink()) {
  const { user } = await server.createUser();
  const { codePath, mailedCode } = await requestCode(server, user.email, link);
  return { codePath, mailedCode, wrongCode: mailedCode === '000000' ? '000001' : '000000' };
}

describe('the sign-in link', () => {
  test.each(['workface://auth', PREVIEW_REDIRECT_URI])('opens for %s', async (uri) => {
    const response = await server.sendRequest(createSignInLink({ redirect_uri: uri }).path);

    expect(response.status).toBe(200);
    expect(await response.text()).toContain('E-mail address');
  });

  test.each([
    { redirect_uri: 'https://other.example.com/auth' },
    { redirect_uri: 'workface://auth/other' },
    { state: '' },
    { code_challenge: 'too-short' },
  ])('is refused with a page for %o', async (overrides) => {
    const response = await server.sendRequest(createSignInLink(overrides).path);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This sign-in link is not valid');
  });

  test('is checked again at the code form', async () => {
    const { codePath, mailedCode } = await requestCodeForNewUser();
    const alteredPath = codePath.replace('workface%3A', 'other%3A');

    const response = await server.postForm(alteredPath, { code: mailedCode });

    expect(response.status).toBe(400);
  });

  test('lets forms reach only this server and the redirect addresses', async () => {
    const response = await server.sendRequest(createSignInLink().path);

    expect(response.headers.get('Content-Security-Policy')).toContain(
      "form-action 'self' workface: http://localhost:8081",
    );
  });
});

describe('the e-mail form', () => {
  test('ignores case and surrounding spaces', async () => {
    await server.createUser({ email: 'maria@example.com' });

    await server.postForm(createSignInLink().path, { email: '  Maria@Example.COM ' });

    expect(await readMailedCode(server.inbox, 'maria@example.com')).toMatch(/^\d{6}$/);
  });

  test.each(['', 'maria', 'a@example.com, b@example.com', 'a\0@example.com'])(
    'refuses %j',
    async (email) => {
      const response = await server.postForm(createSignInLink().path, { email });

      expect(response.status).toBe(400);
      expect(await response.text()).toContain('Enter an e-mail address');
    },
  );

  test('keeps refused input as text', async () => {
    const response = await server.postForm(createSignInLink().path, { email: '"><b>maria' });

    expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;maria"');
  });

  test('leads to the same page with and without an account', async () => {
    const { user } = await server.createUser();
    const link = createSignInLink();
    async function getCodePage(email) {
      const response = await server.sendRequest(
        getLocation(await server.postForm(link.path, { email })),
      );
      return (await response.text()).replaceAll(email, 'ADDRESS');
    }

    expect(await getCodePage('stranger@example.com')).toBe(await getCodePage(user.email));
  });

  test('sends nothing to an address without an account', async () => {
    await server.postForm(createSignInLink().path, { email: 'nobody@example.com' });
    await requestCodeForNewUser();

    expect(server.inbox.countUnreadMails('nobody@example.com')).toBe(0);
  });

  test('refuses an oversized body', async () => {
    const response = await server.postForm(createSignInLink().path, { email: 'a'.repeat(20_000) });

    expect(response.status).toBe(413);
  });
});

describe('the code form', () => {
  test('redirects to the app with a one-time code and the state', async () => {
    const link = createSignInLink({ state: 'a b&c' });
    const { codePath, mailedCode } = await requestCodeForNewUser(link);

    const response = await server.postForm(codePath, { code: mailedCode });

    expect(getLocation(response)).toMatch(/^workface:\/\/auth\?code=[\w-]{43}&state=a\+b%26c$/);
  });

  test('accepts a code typed with spaces', async () => {
    const { codePath, mailedCode } = await requestCodeForNewUser();
    const code = ` ${mailedCode.slice(0, 3)} ${mailedCode.slice(3)} `;

    expect((await server.postForm(codePath, { code })).status).toBe(303);
  });

  test('says that a wrong code is wrong', async () => {
    const { codePath, wrongCode } = await requestCodeForNewUser();

    const response = await server.postForm(codePath, { code: wrongCode });

    expect(await response.text()).toContain('That code is not right');
  });

  test.each([
    { wrongAttemptCount: MAX_CODE_ATTEMPT_COUNT - 1, expectedStatus: 303 },
    { wrongAttemptCount: MAX_CODE_ATTEMPT_COUNT, expectedStatus: 400 },
  ])(
    'answers the right code with $expectedStatus after $wrongAttemptCount wrong ones',
    async ({ wrongAttemptCount, expectedStatus }) => {
      const { codePath, mailedCode, wrongCode } = await requestCodeForNewUser();
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () =>
          server.postForm(codePath, { code: wrongCode }),
        ),
      );

      expect((await server.postForm(codePath, { code: mailedCode })).status).toBe(expectedStatus);
    },
  );

  test('accepts a code once, also when it is sent twice at the same time', async () => {
    const { codePath, mailedCode } = await requestCodeForNewUser();

    const responses = await Promise.all([
      server.postForm(codePath, { code: mailedCode }),
      server.postForm(codePath, { code: mailedCode }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([303, 400]);
  });

  test('offers a new code after expiry', async () => {
    const { codePath, mailedCode } = await requestCodeForNewUser();
    await server.database.update(signInRequests).set({ expiresAt: sql`now()` });

    const response = await server.postForm(codePath, { code: mailedCode });

    expect(await response.text()).toContain('That code no longer works');
  });
});
