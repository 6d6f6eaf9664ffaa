import type { IncomingMessage } from 'node:http';
import { MAX_SCHEDULE_BYTES } from '../../../../domain/limits';
import { storeFile } from '../../attachments/file-storage';
import { receiveMultipartUpload } from '../../attachments/multipart';
import type { Dependencies } from '../../dependencies';
import { FILE_TOO_LARGE_MESSAGE } from '../schedule-limits';
import { createJob, getUploadDirectory } from './job-store';
import { startJob } from './start-job';

const MAX_FILE_NAME_LENGTH = 200;
const UPLOAD_LIMIT = {
  maxBytes: MAX_SCHEDULE_BYTES,
  violation: { code: 'schedule_too_large', message: FILE_TOO_LARGE_MESSAGE },
};

/** Streams an uploaded schedule to disk, starts its preview and returns the job's id. */
export async function receiveUpload(
  dependencies: Dependencies,
  request: IncomingMessage,
  userId: string,
): Promise<string> {
  const directory = getUploadDirectory(dependencies.config.mediaDirectory);
  const { id, fileName } = await receiveMultipartUpload(
    request,
    async (upload) => ({
      id: (await storeFile(directory, upload.content)).fileName,
      fileName: upload.fileName.replace(/\p{Control}/gu, '').slice(0, MAX_FILE_NAME_LENGTH),
    }),
    UPLOAD_LIMIT,
  );
  await createJob(dependencies.database, { id, userId, fileName: fileName || 'Schedule' });
  await startJob(dependencies, id, 'previewing', {});
  return id;
}
