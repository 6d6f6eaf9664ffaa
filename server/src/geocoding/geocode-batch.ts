import { GEOCODING_LOCK_KEY } from '../db/advisory-locks';
import { wrapConnection, type Database, type Queryable } from '../db/database';
import type { Dependencies } from '../dependencies';
import {
  finishLookups,
  listActivityLocations,
  listDueLookups,
  queueNewAddresses,
  saveAnswer,
  saveFailure,
  type AddressLookup,
} from './address-lookups';
import { searchAddress, type Coordinates } from './nominatim';
import { saveCoordinates } from './save-coordinates';

const LOOKUPS_PER_BATCH = 25;

/** Skips `action` while another process holds the lock. A dropped connection releases it. */
async function runWithGeocodingLock(
  database: Database,
  action: (connection: Queryable) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'select pg_try_advisory_lock($1) as "isLocked"',
      [GEOCODING_LOCK_KEY],
    );
    if (rows[0]?.isLocked) {
      await action(wrapConnection(client));
      await client.query('select pg_advisory_unlock($1)', [GEOCODING_LOCK_KEY]);
    }
  } catch (error) {
    client.release(true);
    throw error;
  }
  client.release();
}

/** Looks up the next due addresses, and gives coordinates to the activities that have them. */
export async function geocodeNextBatch(
  dependencies: Dependencies,
  geocoderUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const { database, logger } = dependencies;

  /** Returns whether the address is located. */
  async function lookUpAddress(connection: Queryable, lookup: AddressLookup): Promise<boolean> {
    let coordinates: Coordinates | null;
    try {
      coordinates = await searchAddress(geocoderUrl, lookup.address, signal);
    } catch (error) {
      if (!signal.aborted) {
        logger.warn({ err: error }, 'Geocoder is unavailable');
        await saveFailure(connection, lookup);
      }
      return false;
    }
    await saveAnswer(connection, lookup, coordinates);
    return coordinates !== null;
  }

  async function processBatch(connection: Queryable): Promise<void> {
    await queueNewAddresses(connection);
    const locatedKeys: string[] = [];
    for (const lookup of await listDueLookups(connection, LOOKUPS_PER_BATCH)) {
      if (lookup.state === 'located' || (await lookUpAddress(connection, lookup))) {
        locatedKeys.push(lookup.addressKey);
      }
    }
    if (locatedKeys.length > 0) {
      await saveCoordinates(dependencies, await listActivityLocations(connection, locatedKeys));
      await finishLookups(connection, locatedKeys);
    }
  }

  await runWithGeocodingLock(database, processBatch);
}
