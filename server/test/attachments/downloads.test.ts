import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY } from '../../../domain/dates';
import type { Attachment } from '../../../domain/records';
import { deleteUnusedFiles } from '../../src/attachments/unused-files';
import { useTestServer } from '../support/test-server';
import { buildDeletion } from '../sync/support/changes';
import { createSite, createUserDevice, type Site } from '../sync/support/site';
import {
  buildDocumentFields,
  buildPhotoFields,
  CONTENT,
  countIncomingFiles,
  listStoredFiles,
  uploadFile,
} from './support';

const server = useTestServer();
let site: Site;
let photo: Attachment;
let photoPath: string;

beforeEach(async () => {
  site = await createSite(server);
  const initialFiles = await listStoredFiles(server);
  photo = await (await uploadFile(site.member, buildPhotoFields(site.activity.id))).json();
  [photoPath] = (await listStoredFiles(server)).filter((file) => !initialFiles.includes(file));
});

function getMediaPath(relativePath: string) {
  return path.join(server.dependencies.config.mediaDirectory, relativePath);
}

describe('access', () => {
  it('serves a photo to a planner with its type', async () => {
    const response = await site.planner.sendRequest(photo.remoteUrl);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe(CONTENT);
  });

  it('needs a token', async () => {
    expect((await server.sendRequest(photo.remoteUrl)).status).toBe(401);
  });

  it('hides the file from a member who is not assigned', async () => {
    const outsider = await createUserDevice(server);

    expect((await outsider.sendRequest(photo.remoteUrl)).status).toBe(404);
  });

  it('ends when the author is unassigned', async () => {
    await site.planner.apply(buildDeletion('assignment', site.assignment));

    expect((await site.member.sendRequest(photo.remoteUrl)).status).toBe(404);
  });

  it('ends when the attachment is deleted', async () => {
    await site.member.apply(buildDeletion('attachment', photo));

    expect((await site.planner.sendRequest(photo.remoteUrl)).status).toBe(404);
  });

  it('reports a file that the media directory lacks', async () => {
    await rm(getMediaPath(photoPath));

    const response = await site.planner.sendRequest(photo.remoteUrl);

    expect([response.status, (await response.json()).code]).toEqual([404, 'file_not_found']);
  });
});

it.each([
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=-2', 206, 'bytes 8-9/10', '89'],
  ['bytes=10-', 416, 'bytes */10', ''],
])('answers Range %s with %i', async (range, status, contentRange, body) => {
  const response = await site.member.sendRequest(photo.remoteUrl, { headers: { Range: range } });

  expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual([
    status,
    contentRange,
    body,
  ]);
});

it.each(['text/html', 'image/svg+xml', 'application/pdf'])(
  'serves a document of type %s so that no browser runs it',
  async (mime) => {
    const fields = buildDocumentFields(site.activity.id, { mime });
    const { url } = await (await uploadFile(site.planner, fields)).json();

    const response = await site.member.sendRequest(url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('deleteUnusedFiles', () => {
  function runCleanupAfterDays(dayCount: number) {
    const now = new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY);
    return deleteUnusedFiles(server.dependencies, now);
  }

  it('keeps the file of a live record', async () => {
    await runCleanupAfterDays(365);

    expect(await listStoredFiles(server)).toContain(photoPath);
  });

  it.each([
    [29, true],
    [31, false],
  ])('%i days after a deletion leaves the file: %s', async (dayCount, isKept) => {
    await site.member.apply(buildDeletion('attachment', photo));

    await runCleanupAfterDays(dayCount);

    expect((await listStoredFiles(server)).includes(photoPath)).toBe(isKept);
  });

  it.each([
    [0, 1],
    [2, 0],
  ])('%i days after a partial upload leaves %i', async (dayCount, expectedCount) => {
    await writeFile(getMediaPath('incoming/partial'), CONTENT);

    await runCleanupAfterDays(dayCount);

    expect(await countIncomingFiles(server)).toBe(expectedCount);
  });
});
