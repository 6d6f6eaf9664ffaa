import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';

import { FOUND_REPLY, MISS_REPLY, startGeocoderStub } from '../support/geocoder-stub';
import { useTestServer } from '../support/test-server';
import { buildActivity } from '../sync/support/factories';
import { createSite } from '../sync/support/site';

const geocoder = await startGeocoderStub();
afterAll(geocoder.stop);

/** Saves an activity and returns a function that reads its geocoding state. */
async function saveActivity(server, fields) {
  const { planner, project } = await createSite(server);
  const { id } = await planner.apply(buildActivity(project, fields));
  return async () => (await planner.getJson(`/activities/${id}/geocoding`)).state;
}

describe('with a geocoder', () => {
  const server = useTestServer({ GEOCODER_URL: geocoder.url });

  test.for([
    { reply: FOUND_REPLY, expectedState: 'located' },
    { reply: MISS_REPLY, expectedState: 'not_found' },
    { reply: { status: 503, body: '[]' }, expectedState: 'unavailable' },
    { reply: { status: 200, body: '<html>' }, expectedState: 'unavailable' },
    { reply: { status: 200, body: '[{"lat":"91","lon":"0"}]' }, expectedState: 'unavailable' },
  ])('the reply $reply gives $expectedState', async ({ reply, expectedState }) => {
    const locationText = randomUUID();
    geocoder.replies.set(locationText, reply);

    const getState = await saveActivity(server, { locationText });

    await expect.poll(getState).toBe(expectedState);
  });

  test('an address is pending until the geocoder answers', async () => {
    geocoder.replies.set('Slow Lane', new Promise(() => {}));

    const getState = await saveActivity(server, { locationText: 'Slow Lane' });

    expect(await getState()).toBe('pending');
  });
});

describe('without a geocoder', () => {
  const server = useTestServer();

  test.each([
    { fields: {}, expectedState: 'none' },
    { fields: { locationText: 'Gate 2' }, expectedState: 'disabled' },
    { fields: { lat: 1, lon: 2 }, expectedState: 'located' },
  ])('$fields gives $expectedState', async ({ fields, expectedState }) => {
    const getState = await saveActivity(server, fields);

    expect(await getState()).toBe(expectedState);
  });

  test('an unknown activity gives 404', async () => {
    const { planner } = await createSite(server);

    expect((await planner.sendRequest(`/activities/${randomUUID()}/geocoding`)).status).toBe(404);
  });

  test('a member is refused', async () => {
    const { member, activity } = await createSite(server);

    expect((await member.sendRequest(`/activities/${activity.id}/geocoding`)).status).toBe(403);
  });
});
