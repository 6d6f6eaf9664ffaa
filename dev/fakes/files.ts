import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import type { FileService, UploadRequest } from '@/services/media-services';

import { listChildNames } from './file-paths';

const CACHE_DIRECTORY_URI = 'file:///cache/';

export interface FakeFiles extends FileService {
  /** The document directory's contents, by relative path. */
  storedFiles: Map<string, Uint8Array>;
  /** Assigning it stands in for iOS moving the app's container. */
  documentDirectoryUri: string;
  /** Returns the URI that a picker would report for `content`. */
  addCacheFile(content: Uint8Array): string;
  clearCache(): void;
}

/** jest replaces FormData with React Native's, which Node's fetch cannot send. */
function encodeMultipart(request: UploadRequest, content: Uint8Array, boundary: string) {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(request.fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${partStart}"file"; filename="file"\r\nContent-Type: ${request.mime}\r\n\r\n`;
  return Buffer.concat([
    Buffer.from(fieldParts.join('') + fileHeader),
    content,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

/** Keeps files in memory and transfers them over real HTTP. Runs under Node only. */
export function createFakeFiles(): FakeFiles {
  const cacheFiles = new Map<string, Uint8Array>();
  const storedFiles = new Map<string, Uint8Array>();

  function readUri(uri: string): Uint8Array {
    if (uri.startsWith('data:')) {
      return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
    }
    const content =
      cacheFiles.get(uri) ?? storedFiles.get(uri.replace(files.documentDirectoryUri, ''));
    if (!content) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return content;
  }

  const files: FakeFiles = {
    storedFiles,
    documentDirectoryUri: 'file:///documents/',

    addCacheFile(content) {
      const uri = CACHE_DIRECTORY_URI + randomUUID();
      cacheFiles.set(uri, content);
      return uri;
    },
    clearCache: () => cacheFiles.clear(),

    getSizeBytes: async (uri) => readUri(uri).byteLength,
    getUri: async (path) => (storedFiles.has(path) ? files.documentDirectoryUri + path : null),

    async importFile(sourceUri, path) {
      storedFiles.set(path, readUri(sourceUri));
    },

    listDirectory: async (path) => listChildNames([...storedFiles.keys()], path),

    async deleteDirectory(path) {
      for (const storedPath of storedFiles.keys()) {
        if (storedPath.startsWith(`${path}/`)) {
          storedFiles.delete(storedPath);
        }
      }
    },

    async upload(path, request) {
      const boundary = randomUUID();
      const response = await fetch(request.url, {
        method: 'POST',
        headers: {
          ...request.headers,
          'Content-Type': `multipart/form-data; boundary=${boundary}`,
        },
        body: encodeMultipart(request, readUri(files.documentDirectoryUri + path), boundary),
        signal: request.signal,
      });
      request.onProgress(1);
      return { status: response.status, body: await response.text() };
    },

    async download(path, { url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      storedFiles.set(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
  return files;
}
