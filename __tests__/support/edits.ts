import { loadRecordRows } from '@/store/database/record-rows';
import type { Entity } from '@/domain/entities';
import { changePercent, getProgress } from '@/domain/progress';
import type { Activity } from '@/domain/records';
import { saveProgress } from '@/store/mutations/progress';
import { submitTimesheet } from '@/store/mutations/timesheets';
import { getTimesheet, listTimeEntries } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';

import type { Device } from './device';

/** The row that the device shows, or undefined. */
export async function getRow(device: Device, entity: Entity, id: string) {
  const [row] = await device.session.database.read((db) => loadRecordRows(db, entity, [id]));
  return row;
}

/** Saves a percent as the Status tab does. `openedRow` is the row that its form opened with. */
export async function setPercent(
  context: StoreContext,
  input: { activityId: string; percent: number; openedRow?: object },
) {
  const { activityId, percent, openedRow } = input;
  const [currentRow] = await loadRecordRows(context.database, 'activity', [activityId]);
  const base = (openedRow ?? currentRow) as Activity;
  const progress = changePercent(getProgress(base), base, percent, context.today);
  await saveProgress(context, { activityId, progress, base });
}

/** Confirms and submits the timesheet of the week that contains `day`, and returns it. */
export async function submitWeek(context: StoreContext, day: string) {
  const { id, periodStart } = await getTimesheet(context, day);
  await submitTimesheet(context, {
    periodStart,
    confirmedEntries: await listTimeEntries(context, id),
  });
  return getTimesheet(context, day);
}

/** The server handles each request to `path`, but the device gets only every second reply. */
export function dropAlternateReplies(device: Device, path: string) {
  let requestCount = 0;
  device.services.network.transport = async (request) => {
    const response = await fetch(request);
    if (new URL(request.url).pathname === path && requestCount++ % 2 === 0) {
      await response.arrayBuffer();
      throw new TypeError('Network request failed');
    }
    return response;
  };
}
