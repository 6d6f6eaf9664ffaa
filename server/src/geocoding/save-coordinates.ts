import { splitIntoChunks } from '../db/bulk-insert';
import { selectRecords } from '../db/record-queries';
import {
  runWriteTransaction,
  SYSTEM_AUTHOR,
  type WriteDependencies,
} from '../sync/write/write-transaction';
import type { ActivityLocation } from './address-lookups';

/** Skips an activity that got another address or a pin after `locations` was read. */
export async function saveCoordinates(
  dependencies: WriteDependencies,
  locations: ActivityLocation[],
): Promise<void> {
  for (const chunk of splitIntoChunks(locations)) {
    const locationsById = new Map(chunk.map((location) => [location.activityId, location]));
    await runWriteTransaction(dependencies, SYSTEM_AUTHOR, async (writer) => {
      const activityIds = [...locationsById.keys()];
      for (const activity of await selectRecords(writer.database, 'activity', 'id', activityIds)) {
        const location = locationsById.get(activity.id);
        if (location?.locationText === activity.locationText && activity.lat === null) {
          const { lat, lon } = location;
          writer.updateWithoutVersion('activity', activity, { lat, lon });
        }
      }
    });
  }
}
