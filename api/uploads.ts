import { getUploadRoute, type FileEntity } from '@/domain/media';
import type { FileService, UploadRequest } from '@/services/media-services';

import { createReplyError, NetworkError, type ApiClient } from './client';

const STALL_CHECK_MILLISECONDS = 10_000;
const MAX_STALLED_CHECK_COUNT = 12;

export interface FileUpload extends Pick<UploadRequest, 'mime' | 'onProgress'> {
  entity: FileEntity;
  path: string;
  fields: { id: string } & Record<string, string>;
  /** The caller aborts it to cancel; this function aborts it when the transfer stalls. */
  controller: AbortController;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Resolves once the server has the file; throws NetworkError or ApiError otherwise. */
export async function uploadFile(
  api: ApiClient,
  files: FileService,
  { entity, path, fields, mime, controller, onProgress }: FileUpload,
): Promise<void> {
  // Counting checks instead of elapsed time spares an iOS transfer that ran while the app slept.
  let stalledCheckCount = 0;
  const stallTimer = setInterval(() => {
    stalledCheckCount += 1;
    if (stalledCheckCount >= MAX_STALLED_CHECK_COUNT) {
      controller.abort();
    }
  }, STALL_CHECK_MILLISECONDS);

  const reply = await files
    .upload(path, {
      url: api.serverAddress + getUploadRoute(entity),
      headers: { Authorization: `Bearer ${api.token}` },
      fields,
      mime,
      signal: controller.signal,
      onProgress(fraction) {
        stalledCheckCount = 0;
        onProgress(fraction);
      },
    })
    .catch((cause: unknown) => {
      throw new NetworkError(`The upload of ${entity} ${fields.id} failed`, { cause });
    })
    .finally(() => clearInterval(stallTimer));

  // A captive portal also answers 200, so only the record itself confirms the upload.
  const body = parseBody(reply.body);
  const isRecord = typeof body === 'object' && body && 'id' in body && body.id === fields.id;
  if (!isRecord) {
    throw createReplyError(reply.status, body);
  }
}
