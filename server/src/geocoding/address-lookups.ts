import { and, eq, inArray, isNull, lte, max, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { addressLookups, geocodingCursor } from '../db/schema/geocoding';
import { activities } from '../db/schema/schedule';
import { getTimeFromNow } from '../db/time-from-now';
import type { Coordinates } from './nominatim';

const CURSOR_ID = 1;
const MAX_RETRY_DELAY_SECONDS = 5 * 60;

export type AddressLookup = typeof addressLookups.$inferSelect;

export interface ActivityLocation {
  activityId: string;
  locationText: string | null;
  lat: number | null;
  lon: number | null;
}

const activityAddress = sql<string>`btrim(regexp_replace(${activities.locationText}, '\\s+', ' ', 'g'))`;
const activityAddressKey = sql<string>`md5(lower(${activityAddress}))`;
const needsCoordinates = and(
  eq(activities.isDeleted, false),
  isNull(activities.lat),
  sql`${activityAddress} <> ''`,
);

/** Queues the address of each activity without coordinates that was written since the last call. */
export async function queueNewAddresses(database: Queryable): Promise<void> {
  const [cursor] = await database.select().from(geocodingCursor);
  const [head] = await database.select({ sequence: max(activities.sequence) }).from(activities);
  const firstSequence = cursor?.sequence ?? 0;
  const lastSequence = head?.sequence ?? 0;
  if (lastSequence <= firstSequence) {
    return;
  }
  // A known address is not looked up again; a located one becomes due for its new activities.
  await database.execute(sql`
    insert into ${addressLookups} (address_key, address)
    select ${activityAddressKey}, min(${activityAddress}) from ${activities}
    where ${activities.sequence} > ${firstSequence} and ${needsCoordinates}
    group by 1
    on conflict (address_key) do update set due_at = now()
    where ${eq(addressLookups.state, 'located')}`);
  await database
    .insert(geocodingCursor)
    .values({ id: CURSOR_ID, sequence: lastSequence })
    .onConflictDoUpdate({ target: geocodingCursor.id, set: { sequence: lastSequence } });
}

export async function listDueLookups(database: Queryable, limit: number): Promise<AddressLookup[]> {
  return database
    .select()
    .from(addressLookups)
    .where(lte(addressLookups.dueAt, sql`now()`))
    .orderBy(addressLookups.dueAt)
    .limit(limit);
}

/** A located address stays due until `finishLookups`. */
export async function saveAnswer(
  database: Queryable,
  lookup: AddressLookup,
  coordinates: Coordinates | null,
): Promise<void> {
  await database
    .update(addressLookups)
    .set(coordinates ? { state: 'located', ...coordinates } : { state: 'not_found', dueAt: null })
    .where(eq(addressLookups.addressKey, lookup.addressKey));
}

/** Schedules the next attempt with exponential backoff. */
export async function saveFailure(database: Queryable, lookup: AddressLookup): Promise<void> {
  const delaySeconds = Math.min(2 ** lookup.failureCount, MAX_RETRY_DELAY_SECONDS);
  await database
    .update(addressLookups)
    .set({
      state: 'unavailable',
      failureCount: lookup.failureCount + 1,
      dueAt: getTimeFromNow(delaySeconds),
    })
    .where(eq(addressLookups.addressKey, lookup.addressKey));
}

/** Pairs the activities that lack coordinates with those of the given located addresses. */
export async function listActivityLocations(
  database: Queryable,
  addressKeys: string[],
): Promise<ActivityLocation[]> {
  return database
    .select({
      activityId: activities.id,
      locationText: activities.locationText,
      lat: addressLookups.lat,
      lon: addressLookups.lon,
    })
    .from(activities)
    .innerJoin(addressLookups, eq(addressLookups.addressKey, activityAddressKey))
    .where(and(needsCoordinates, inArray(addressLookups.addressKey, addressKeys)));
}

export async function finishLookups(database: Queryable, addressKeys: string[]): Promise<void> {
  await database
    .update(addressLookups)
    .set({ dueAt: null })
    .where(inArray(addressLookups.addressKey, addressKeys));
}

/** Returns null until the activity's current address is queued. */
export async function findLookupState(
  database: Queryable,
  activityId: string,
): Promise<AddressLookup['state'] | null> {
  const [lookup] = await database
    .select({ state: addressLookups.state })
    .from(activities)
    .innerJoin(addressLookups, eq(addressLookups.addressKey, activityAddressKey))
    .where(eq(activities.id, activityId));
  return lookup?.state ?? null;
}
