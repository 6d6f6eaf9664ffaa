import { expect, test } from 'vitest';

import { signInToPlannerPage, submitPlannerSignIn } from '../support/sign-in';
import { useTestServer } from '../support/test-server';
import { updateUser } from '../support/test-user';

const server = useTestServer({ PUBLIC_URL: 'https://workface.test' });

async function signInNewPlanner() {
  const { user } = await server.createUser({ role: 'planner' });
  return { user, headers: await signInToPlannerPage(server, user.email) };
}

async function getRedirectTarget(headers) {
  return (await server.sendRequest('/planner', { headers })).headers.get('Location');
}

test('a visitor without a cookie is sent to sign-in', async () => {
  expect(await getRedirectTarget({})).toBe('/planner/sign-in');
});

test('a planner reaches the page after the mailed code', async () => {
  const { headers } = await signInNewPlanner();

  expect((await server.sendRequest('/planner', { headers })).status).toBe(200);
});

test('the cookie is hidden from scripts, other sites, other paths and plain HTTP', async () => {
  const { user } = await server.createUser({ role: 'planner' });

  const response = await submitPlannerSignIn(server, user.email);

  expect(response.headers.get('Set-Cookie')).toMatch(
    /; Path=\/planner; HttpOnly; Secure; SameSite=Lax$/,
  );
});

test('a member gets an explanation and no cookie', async () => {
  const { user } = await server.createUser();

  const response = await submitPlannerSignIn(server, user.email);

  expect(await response.text()).toContain('For planners only');
  expect(response.headers.get('Set-Cookie')).toBeNull();
});

test('a planner with an inactive license gets an explanation and no cookie', async () => {
  const { user } = await server.createUser({ role: 'planner' });
  await updateUser(server.dependencies, user, { isLicenseActive: false });

  const response = await submitPlannerSignIn(server, user.email);

  expect(await response.text()).toContain('License inactive');
  expect(response.headers.get('Set-Cookie')).toBeNull();
});

test.each([{ role: 'lead' }, { isLicenseActive: false }])(
  'the cookie stops working after %o',
  async (patch) => {
    const { user, headers } = await signInNewPlanner();

    await updateUser(server.dependencies, user, patch);

    expect(await getRedirectTarget(headers)).toBe('/planner/sign-in');
  },
);

test('sign-out revokes the cookie', async () => {
  const { headers } = await signInNewPlanner();

  await server.postForm('/planner/sign-out', {}, headers);

  expect(await getRedirectTarget(headers)).toBe('/planner/sign-in');
});

test('a form from another site is refused', async () => {
  const { headers } = await signInNewPlanner();
  const crossSiteHeaders = {
    ...headers,
    Origin: 'https://other.test',
    'Sec-Fetch-Site': 'cross-site',
  };

  const response = await server.postForm('/planner/sign-out', {}, crossSiteHeaders);

  expect(response.status).toBe(403);
});

test('the API does not accept the cookie', async () => {
  const { headers } = await signInNewPlanner();

  expect((await server.sendRequest('/changes', { headers })).status).toBe(401);
});
