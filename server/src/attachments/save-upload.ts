import type { Readable } from 'node:stream';

import type { RecordByEntity, RecordFields } from '../../../domain/entities';
import { validateFileSize, type FileEntity } from '../../../domain/media';
import { canUpdateActivity, NOT_ASSIGNED } from '../../../domain/permissions';
import type { SyncedRecord, User } from '../../../domain/records';
import { assertValid, RuleViolationError } from '../../../domain/rule-violation';
import type { Queryable } from '../db/database';
import { findRecord } from '../db/record-queries';
import { storedFiles } from '../db/schema/stored-files';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { isAssignedToActivity } from '../sync/read-access';
import { runWriteTransaction } from '../sync/write/write-transaction';
import { deleteFile, storeFile } from './file-storage';

export interface Upload<E extends FileEntity> {
  entity: E;
  id: string;
  activityId: string;
  user: User;
  content: Readable;
  /** Whether `record`, which already has this id, came from an earlier attempt of this upload. */
  isSameUpload(record: RecordByEntity[E]): boolean;
  buildFields(sizeBytes: number): RecordFields<E>;
}

export interface SavedUpload {
  record: SyncedRecord;
  isCreated: boolean;
}

/** Returns the record of an earlier attempt, or null when the upload may be stored. */
async function checkUpload<E extends FileEntity>(
  database: Queryable,
  upload: Upload<E>,
): Promise<RecordByEntity[E] | null> {
  const { user, activityId } = upload;
  const record = await findRecord(database, upload.entity, upload.id);
  if (record) {
    if (record.activityId !== activityId || !upload.isSameUpload(record)) {
      throw new ApiError(409, 'id_in_use', 'Another file already has this id');
    }
    return record;
  }
  if (!canUpdateActivity(user, await isAssignedToActivity(database, user.resourceId, activityId))) {
    throw new ApiError(403, NOT_ASSIGNED.code, NOT_ASSIGNED.message);
  }
  const activity = await findRecord(database, 'activity', activityId);
  if (!activity || activity.isDeleted) {
    throw new ApiError(404, 'activity_not_found', 'This activity no longer exists');
  }
  return null;
}

/** Stores the file before the record, so that no record is ever without its file. */
export async function saveUpload<E extends FileEntity>(
  dependencies: Dependencies,
  upload: Upload<E>,
): Promise<SavedUpload> {
  const { entity, id, user } = upload;
  const { mediaDirectory } = dependencies.config;
  const earlierRecord = await checkUpload(dependencies.database, upload);
  if (earlierRecord) {
    return { record: earlierRecord, isCreated: false };
  }

  const { fileName, sizeBytes } = await storeFile(mediaDirectory, upload.content);
  try {
    assertValid(validateFileSize(sizeBytes));
    const saved = await runWriteTransaction(
      dependencies,
      { userId: user.id },
      async (writer): Promise<SavedUpload> => {
        // The transfer can take minutes, during which access can end or a retry can finish first.
        const record = await checkUpload(writer.database, upload);
        if (record) {
          return { record, isCreated: false };
        }
        await writer.database.insert(storedFiles).values({ recordId: id, entity, fileName });
        return {
          record: writer.create(entity, id, upload.buildFields(sizeBytes)),
          isCreated: true,
        };
      },
    );
    if (!saved.isCreated) {
      await deleteFile(mediaDirectory, fileName);
    }
    return saved;
  } catch (error) {
    // After any other error the commit may have succeeded, so the file stays.
    if (error instanceof ApiError || error instanceof RuleViolationError) {
      await deleteFile(mediaDirectory, fileName);
    }
    throw error;
  }
}
