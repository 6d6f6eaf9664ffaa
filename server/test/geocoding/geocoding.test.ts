import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findRecord } from '../../src/db/record-queries';
import { geocodeNextBatch } from '../../src/geocoding/geocode-batch';
import { saveCoordinates } from '../../src/geocoding/save-coordinates';
import {
  FOUND_REPLY,
  MISS_REPLY,
  startGeocoderStub,
  STUB_COORDINATES,
} from '../support/geocoder-stub';
import { useTestServer } from '../support/test-server';
import { buildProgressUpdate, buildUpdate } from '../sync/support/changes';
import { buildActivity } from '../sync/support/factories';
import { createSite, type Site } from '../sync/support/site';

const NO_COORDINATES = { lat: null, lon: null };
const PIN = { lat: 1, lon: 2 };

const geocoder = await startGeocoderStub();
// This server has no geocoder, so each test decides when a batch runs.
const server = useTestServer();
let site: Site;

beforeAll(async () => {
  site = await createSite(server);
});
afterAll(geocoder.stop);

const createAddress = () => `${randomUUID()} Harbour Road`;
const runBatch = () =>
  geocodeNextBatch(server.dependencies, geocoder.url, new AbortController().signal);
const getActivity = ({ id }) => findRecord(server.database, 'activity', id);

function saveActivity(locationText, overrides = {}) {
  return site.planner.apply(buildActivity(site.project, { locationText, ...overrides }));
}

/** Starts a batch, and keeps the geocoder's reply for `address` back until `finishBatch`. */
async function startDelayedBatch(address) {
  let sendReply;
  geocoder.replies.set(address, new Promise((resolve) => (sendReply = resolve)));
  const batchPromise = runBatch();
  await expect.poll(() => geocoder.countRequests(address)).toBe(1);
  return async function finishBatch() {
    sendReply(FOUND_REPLY);
    await batchPromise;
  };
}

describe('a located address', () => {
  test('reaches devices without a new version', async () => {
    const activity = await saveActivity(createAddress());
    await site.planner.pull();

    await runBatch();

    expect(await site.planner.pullRecord('activity', activity.id)).toEqual({
      ...activity,
      ...STUB_COORDINATES,
    });
  });

  test('is sent as one query parameter under the configured path', async () => {
    const address = 'Straße 5 & Co #2?limit=9';
    await saveActivity(address);

    await runBatch();

    const url = geocoder.requestUrls.at(-1);
    expect([url.pathname, ...url.searchParams]).toEqual([
      '/nominatim/search',
      ['q', address],
      ['format', 'jsonv2'],
      ['limit', '1'],
    ]);
  });

  test('is looked up once for all spellings of case and spaces', async () => {
    const address = createAddress();
    const activities = [
      await saveActivity(address),
      await saveActivity(` ${address.toUpperCase().replace(' ', '  ')} `),
    ];

    await runBatch();

    expect(geocoder.countRequests(address)).toBe(1);
    expect(await Promise.all(activities.map(getActivity))).toMatchObject([
      STUB_COORDINATES,
      STUB_COORDINATES,
    ]);
  });

  test('is reused for a later activity', async () => {
    const address = createAddress();
    await saveActivity(address);
    await runBatch();
    const laterActivity = await saveActivity(address);

    await runBatch();

    expect(await getActivity(laterActivity)).toMatchObject(STUB_COORDINATES);
    expect(geocoder.countRequests(address)).toBe(1);
  });
});

describe('no lookup happens', () => {
  test('for an activity with a pin', async () => {
    const address = createAddress();
    await saveActivity(address, PIN);

    await runBatch();

    expect(geocoder.countRequests(address)).toBe(0);
  });

  test('for a known miss', async () => {
    const address = createAddress();
    geocoder.replies.set(address, MISS_REPLY);
    const activity = await saveActivity(address);
    await runBatch();
    await site.planner.apply(buildProgressUpdate(activity, 10));

    await runBatch();

    expect(geocoder.countRequests(address)).toBe(1);
  });

  test('for text too long to be an address', async () => {
    const address = 'x'.repeat(501);
    await saveActivity(address);

    await runBatch();

    expect(geocoder.countRequests(address)).toBe(0);
  });

  test('while another batch is running', async () => {
    const address = createAddress();
    await saveActivity(address);
    const finishBatch = await startDelayedBatch(address);

    await runBatch();
    await finishBatch();

    expect(geocoder.countRequests(address)).toBe(1);
  });
});

describe('a late answer', () => {
  const edits = [
    { name: 'newer address', patch: { locationText: 'Gate 2', ...NO_COORDINATES } },
    { name: 'pin', patch: PIN },
  ];

  test.each(edits)('keeps a $name that was saved during the lookup', async ({ patch }) => {
    const activity = await saveActivity(createAddress());
    const finishBatch = await startDelayedBatch(activity.locationText);

    await site.planner.apply(buildUpdate('activity', activity, patch));
    await finishBatch();

    expect(await getActivity(activity)).toMatchObject(patch);
  });

  test.each(edits)('keeps a $name that was saved just before the write', async ({ patch }) => {
    const activity = await saveActivity(createAddress());
    const location = {
      activityId: activity.id,
      locationText: activity.locationText,
      ...STUB_COORDINATES,
    };

    await site.planner.apply(buildUpdate('activity', activity, patch));
    await saveCoordinates(server.dependencies, [location]);

    expect(await getActivity(activity)).toMatchObject(patch);
  });
});
