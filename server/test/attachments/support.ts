import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';

import type { TestServer } from '../support/test-server';
import type { Device } from '../sync/support/device';

export const CONTENT = '0123456789';
const BOUNDARY = 'test-boundary';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
export const MULTIPART_END = `\r\n--${BOUNDARY}--\r\n`;

export function buildPhotoFields(activityId: string, overrides = {}) {
  const createdAt = '2026-03-08T09:14:00.000Z';
  return {
    id: randomUUID(),
    activityId,
    kind: 'image',
    mime: 'image/jpeg',
    createdAt,
    ...overrides,
  };
}

export function buildDocumentFields(activityId: string, overrides = {}) {
  return { id: randomUUID(), activityId, title: 'Plan.pdf', mime: 'application/pdf', ...overrides };
}

export function uploadFile(
  client: Pick<Device, 'request'>,
  fields: Record<string, string>,
  { content = CONTENT as BlobPart, fileName = 'photo.jpg' } = {},
) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new Blob([content]), fileName);
  return client.sendRequest('kind' in fields ? '/attachments' : '/documents', {
    method: 'POST',
    body,
  });
}

/** Sends everything before the file's content, and leaves the request open. */
export function beginUpload(server: TestServer, device: Device, fields: object, headers = {}) {
  const stream = request(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${device.token}`,
      'Content-Type': MULTIPART_TYPE,
      ...headers,
    },
    agent: false,
  });
  const status = new Promise<number | undefined>((resolve) => {
    stream.on('response', (response) => resolve(response.resume().statusCode));
    stream.on('error', () => resolve(undefined));
  });
  const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  for (const [name, value] of Object.entries(fields)) {
    stream.write(`${partStart}"${name}"\r\n\r\n${value}\r\n`);
  }
  stream.write(`${partStart}"file"; filename="photo.jpg"\r\n\r\n${CONTENT}`);
  return { stream, status };
}

/** The files in the media directory, as paths relative to it. */
export async function listStoredFiles(server: TestServer) {
  const paths = await readdir(server.dependencies.config.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes('/')).sort();
}

export async function countIncomingFiles(server: TestServer) {
  return (await listStoredFiles(server)).filter((path) => path.startsWith('incoming/')).length;
}
