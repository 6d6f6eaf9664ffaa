import type {
  DownloadRequest,
  FileService,
  UploadReply,
  UploadRequest,
} from '@/services/media-services';

import { listChildNames } from './file-paths';

const CACHE_NAME = 'document-directory';

export async function fetchBlob({ url, headers }: DownloadRequest): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

function getCacheKey(path: string): string {
  return new URL(`/${path}`, location.origin).href;
}

async function readBlob(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(getCacheKey(path)))?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendMultipart(blob: Blob, request: UploadRequest): Promise<UploadReply> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([blob], { type: request.mime }));

  return new Promise((resolve, reject) => {
    const transfer = new XMLHttpRequest();
    const rejectTransfer = () => reject(new Error(`POST ${request.url} failed or was aborted`));
    transfer.open('POST', request.url);
    Object.entries(request.headers).forEach(([name, value]) =>
      transfer.setRequestHeader(name, value),
    );
    transfer.upload.onprogress = (event) => request.onProgress(event.loaded / event.total);
    transfer.onload = () => resolve({ status: transfer.status, body: transfer.responseText });
    transfer.onerror = rejectTransfer;
    transfer.onabort = rejectTransfer;
    request.signal.addEventListener('abort', () => transfer.abort());
    transfer.send(form);
  });
}

/** Keeps files in Cache Storage, so that they survive a reload of the preview. */
export function createBrowserFiles(): FileService {
  const objectUrlByPath = new Map<string, string>();

  return {
    getSizeBytes: async (uri) => (await fetchBlob({ url: uri, headers: {} })).size,

    async getUri(path) {
      const blob = await readBlob(path);
      if (!blob) {
        return null;
      }
      const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlByPath.set(path, objectUrl);
      return objectUrl;
    },

    importFile: async (sourceUri, path) =>
      writeBlob(path, await fetchBlob({ url: sourceUri, headers: {} })),

    async listDirectory(path) {
      const keys = await (await caches.open(CACHE_NAME)).keys();
      return listChildNames(
        keys.map((key) => key.url),
        getCacheKey(path),
      );
    },

    async deleteDirectory(path) {
      const cache = await caches.open(CACHE_NAME);
      for (const key of await cache.keys()) {
        if (key.url.startsWith(getCacheKey(`${path}/`))) {
          await cache.delete(key);
        }
      }
    },

    async upload(path, request) {
      const blob = await readBlob(path);
      if (!blob) {
        throw new Error(`No file exists at path ${path}`);
      }
      return sendMultipart(blob, request);
    },

    download: async (path, request) => writeBlob(path, await fetchBlob(request)),
  };
}
