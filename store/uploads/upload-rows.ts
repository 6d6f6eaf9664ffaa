import { and, asc, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';

import { isInList } from '@/store/database/bulk-statements';
import { activities, attachments, documents } from '@/store/database/schema/records';
import { uploads, type Upload } from '@/store/database/schema/uploads';
import type { StoreContext } from '@/store/store-context';

/** A pull has delivered the upload's record, which also proves an upload whose reply was lost. */
export const isUploadDelivered: SQL = sql`(
  exists (select 1 from ${attachments} where ${attachments.id} = ${uploads.id})
  or exists (select 1 from ${documents} where ${documents.id} = ${uploads.id})
)`;

export async function listDeliveredUploadIds({ database }: StoreContext): Promise<string[]> {
  const rows = await database.select({ id: uploads.id }).from(uploads).where(isUploadDelivered);
  return rows.map((row) => row.id);
}

/**
 * The pending uploads, oldest first, except those of an activity that the server does not have yet.
 * One whose activity has left the device is included, so that the server states the reason.
 */
export async function listSendableUploads({ database }: StoreContext): Promise<Upload[]> {
  const rows = await database
    .select({ upload: uploads })
    .from(uploads)
    .leftJoin(activities, eq(activities.id, uploads.activityId))
    .where(
      and(
        // One upload runs at a time, so here `uploading` means that an attempt was interrupted.
        inArray(uploads.uploadState, ['pending', 'uploading']),
        or(isNull(activities.id), ne(activities.version, 0)),
      ),
    )
    .orderBy(asc(uploads.createdAt));
  return rows.map((row) => row.upload);
}

export async function updateUploads(
  { database }: StoreContext,
  ids: string[],
  values: Partial<Upload>,
): Promise<void> {
  await database.update(uploads).set(values).where(isInList(uploads.id, ids));
}

export async function deleteUploads({ database }: StoreContext, ids: string[]): Promise<void> {
  await database.delete(uploads).where(isInList(uploads.id, ids));
}

export async function resetInterruptedUploads({ database }: StoreContext): Promise<void> {
  await database
    .update(uploads)
    .set({ uploadState: 'pending' })
    .where(eq(uploads.uploadState, 'uploading'));
}

export function retryUploads(context: StoreContext, ids: string[]): Promise<void> {
  return updateUploads(context, ids, {
    uploadState: 'pending',
    failedAttemptCount: 0,
    nextAttemptAt: 0,
    errorMessage: null,
  });
}

/** Lets these uploads, and no later ones, use mobile data. */
export function allowCellularUploads(context: StoreContext, ids: string[]): Promise<void> {
  return updateUploads(context, ids, { isCellularAllowed: true, nextAttemptAt: 0 });
}
