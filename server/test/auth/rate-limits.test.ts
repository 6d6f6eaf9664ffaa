import { randomUUID } from 'node:crypto';
import { like } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import {
  CODES_PER_ADDRESS_PER_DAY,
  CODES_PER_ADDRESS_PER_WINDOW,
} from '../../src/auth/rate-limits';
import { rateLimits } from '../../src/db/schema/auth';
import { createSignInLink, obtainAuthorizationCode } from '../support/sign-in';
import { useTestServer } from '../support/test-server';

function postEmail(server, email = `${randomUUID()}@example.com`, headers = {}) {
  return server.postForm(createSignInLink().path, { email }, headers);
}

async function postEmailRepeatedly(server, email, requestCount) {
  const requests = Array.from({ length: requestCount }, () => postEmail(server, email));
  return (await Promise.all(requests)).map((response) => response.status);
}

describe('per e-mail address', () => {
  const server = useTestServer();

  test('refuses further codes and says how long to wait', async () => {
    await postEmailRepeatedly(server, 'often@example.com', CODES_PER_ADDRESS_PER_WINDOW);

    const response = await postEmail(server, ' OFTEN@example.com');

    expect(response.status).toBe(429);
    expect(await response.text()).toMatch(/Try again in \d+ minutes/);
  });

  test('has a daily limit across windows', async () => {
    const windowCount = CODES_PER_ADDRESS_PER_DAY / CODES_PER_ADDRESS_PER_WINDOW;
    for (let index = 0; index < windowCount; index += 1) {
      await postEmailRepeatedly(server, 'daily@example.com', CODES_PER_ADDRESS_PER_WINDOW);
      await server.database.delete(rateLimits).where(like(rateLimits.key, 'email:%'));
    }

    const response = await postEmail(server, 'daily@example.com');

    expect(await response.text()).toMatch(/Try again in \d+ hours/);
  });

  test('starts over after a successful sign-in', async () => {
    const { user } = await server.createUser();
    await obtainAuthorizationCode(server, user.email);

    const statuses = await postEmailRepeatedly(server, user.email, CODES_PER_ADDRESS_PER_WINDOW);

    expect(statuses).not.toContain(429);
  });
});

describe('per client, without a proxy', () => {
  const server = useTestServer({ SIGN_IN_RATE_LIMIT: '1' });

  test('ignores X-Forwarded-For', async () => {
    await postEmail(server, undefined, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await postEmail(server, undefined, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(429);
  });
});

describe('per client, behind one proxy', () => {
  const server = useTestServer({ SIGN_IN_RATE_LIMIT: '1', TRUSTED_PROXY_COUNT: '1' });

  test('counts each forwarded address separately', async () => {
    await postEmail(server, undefined, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await postEmail(server, undefined, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(303);
  });

  test('ignores the addresses that the client supplied', async () => {
    await postEmail(server, undefined, { 'X-Forwarded-For': '192.0.2.3, 192.0.2.9' });

    const response = await postEmail(server, undefined, {
      'X-Forwarded-For': '192.0.2.4, 192.0.2.9',
    });

    expect(response.status).toBe(429);
  });
});
