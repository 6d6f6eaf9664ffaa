import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { DownloadRequest, FileService } from '@/services/media-services';
import { startStallTimer } from '@/utils/stall-timer';

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Android streams into its target, so a failed download would leave a partial `destination`. */
export async function downloadAtomically(
  request: DownloadRequest,
  destination: File,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
  const controller = new AbortController();
  const stallTimer = startStallTimer(controller);
  try {
    await File.downloadFileAsync(request.url, temporaryFile, {
      headers: request.headers,
      signal: controller.signal,
      onProgress: stallTimer.reportProgress,
    });
    createParentDirectory(destination);
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) {
      temporaryFile.delete();
    }
    throw error;
  } finally {
    stallTimer.stop();
  }
}

export function createNativeFiles(): FileService {
  return {
    getSizeBytes: async (uri) => new File(uri).size,

    async getUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },

    async importFile(sourceUri, path) {
      const destination = new File(Paths.document, path);
      createParentDirectory(destination);
      await new File(sourceUri).copy(destination, { overwrite: true });
    },

    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async deleteDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) {
        directory.delete();
      }
    },

    async upload(path, request) {
      const { status, body } = await new File(Paths.document, path).upload(request.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: request.mime,
        parameters: request.fields,
        headers: request.headers,
        signal: request.signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          request.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
      return { status, body };
    },

    download: (path, request) => downloadAtomically(request, new File(Paths.document, path)),
  };
}
