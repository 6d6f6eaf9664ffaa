import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/client';
import { uploadFile, type FileUpload } from '@/api/uploads';
import { text } from '@/locales';
import type { FileService } from '@/services/media-services';
import type { Upload } from '@/store/database/schema/uploads';
import type { Session } from '@/store/session';
import type { SyncStatus } from '@/store/sync/sync-engine';

import { getFileEntity } from './local-files';

/** One entry for each automatic retry. */
const RETRY_DELAYS_MILLISECONDS = [5_000, 15_000, 45_000];

/** The statuses with which the server refuses this file, so that repeating it cannot succeed. */
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

/** The transfer in progress. It changes several times a second, so it stays out of the database. */
export const uploadProgress = createStore<{ uploadId: string | null; percent: number }>(() => ({
  uploadId: null,
  percent: 0,
}));

/** True while no request can succeed, whichever file it carries. */
export function isServerUnavailable({ failure }: SyncStatus): boolean {
  return failure === 'offline' || failure === 'unauthorized' || failure === 'license_inactive';
}

function getUploadFields(upload: Upload): FileUpload['fields'] {
  const { id, activityId, kind, mime, title, createdAt, durationSeconds } = upload;
  if (kind === 'document') {
    return { id, activityId, mime, title };
  }
  const fields = { id, activityId, mime, kind, createdAt };
  return durationSeconds === null ? fields : { ...fields, durationSeconds: `${durationSeconds}` };
}

function getValuesAfterFailure(upload: Upload, error: unknown): Partial<Upload> {
  const failedAttemptCount = upload.failedAttemptCount + 1;
  const retryDelay = RETRY_DELAYS_MILLISECONDS[upload.failedAttemptCount];
  const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
  if (isRefused || retryDelay === undefined) {
    const errorMessage = error instanceof ApiError ? error.message : text.media.uploadFailed;
    return { uploadState: 'failed', failedAttemptCount, errorMessage };
  }
  return { uploadState: 'pending', failedAttemptCount, nextAttemptAt: Date.now() + retryDelay };
}

export interface UploadAttempt {
  upload: Upload;
  controller: AbortController;
  /** Set, before aborting `controller`, when the queue rather than a fault ends the attempt. */
  isCancelled: boolean;
}

/** Sends the file once, and resolves to the values that its row gets. */
export async function attemptUpload(
  { api, engine }: NonNullable<Session['server']>,
  files: FileService,
  attempt: UploadAttempt,
): Promise<Partial<Upload>> {
  const { upload, controller } = attempt;
  if (!(await files.getUri(upload.localPath))) {
    return { uploadState: 'failed', errorMessage: text.media.localFileMissing };
  }
  try {
    uploadProgress.setState({ uploadId: upload.id, percent: 0 });
    await uploadFile(api, files, {
      entity: getFileEntity(upload),
      path: upload.localPath,
      fields: getUploadFields(upload),
      mime: upload.mime,
      controller,
      onProgress: (fraction) => uploadProgress.setState({ percent: Math.floor(fraction * 100) }),
    });
    void engine.runSync();
    return { uploadState: 'done' };
  } catch (error) {
    if (attempt.isCancelled) {
      return { uploadState: 'pending' };
    }
    // A sync shows whether the fault is this file's, and pulls its record if only the reply was lost.
    await engine.runSync();
    return isServerUnavailable(engine.status.getState())
      ? { uploadState: 'pending' }
      : getValuesAfterFailure(upload, error);
  }
}
