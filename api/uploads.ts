import { getUploadRoute, type FileEntity } from '@/domain/media';
import type { FileService, UploadRequest } from '@/services/media-services';
import { startStallTimer } from '@/utils/stall-timer';

import { createReplyError, NetworkError, type ApiClient } from './client';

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
  const stallTimer = startStallTimer(controller);
  const reply = await files
    .upload(path, {
      url: api.serverAddress + getUploadRoute(entity),
      headers: { Authorization: `Bearer ${api.token}` },
      fields,
      mime,
      signal: controller.signal,
      onProgress(fraction) {
        stallTimer.reportProgress();
        onProgress(fraction);
      },
    })
    .catch((cause: unknown) => {
      throw new NetworkError(`The upload of ${entity} ${fields.id} failed`, { cause });
    })
    .finally(stallTimer.stop);

  // A captive portal also answers 200, so only the record itself confirms the upload.
  const body = parseBody(reply.body);
  const isRecord = typeof body === 'object' && body && 'id' in body && body.id === fields.id;
  if (!isRecord) {
    throw createReplyError(reply.status, body);
  }
}
