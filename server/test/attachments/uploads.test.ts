import { randomBytes, randomUUID } from 'node:crypto';
import { finished } from 'node:stream/promises';
import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_FILE_BYTES } from '../../../domain/limits';
import { useTestServer } from '../support/test-server';
import { buildDeletion } from '../sync/support/changes';
import { createSite, createUserDevice, type Site } from '../sync/support/site';
import {
  beginUpload,
  buildDocumentFields,
  buildPhotoFields,
  CONTENT,
  countIncomingFiles,
  listStoredFiles,
  MULTIPART_END,
  MULTIPART_TYPE,
  uploadFile,
} from './support';

const server = useTestServer();
let site: Site;
let fields: ReturnType<typeof buildPhotoFields>;
let initialFiles: string[];

beforeEach(async () => {
  site = await createSite(server);
  fields = buildPhotoFields(site.activity.id);
  initialFiles = await listStoredFiles(server);
});

async function listNewFiles() {
  return (await listStoredFiles(server)).filter((path) => !initialFiles.includes(path));
}

async function expectRefusal(response: Response, status: number, code: string) {
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
  expect(await listNewFiles()).toEqual([]);
}

describe('an accepted upload', () => {
  it('creates a record with its author and capture time, which teammates pull', async () => {
    const response = await uploadFile(site.member, fields);

    expect(response.status).toBe(201);
    expect(await site.planner.pullRecord('attachment', fields.id)).toMatchObject({
      ...fields,
      version: 1,
      sizeBytes: CONTENT.length,
      createdBy: site.member.user.id,
      createdByName: site.member.user.name,
    });
  });

  it('stores the bytes unchanged', async () => {
    const content = randomBytes(3_000_000);

    const { remoteUrl } = await (await uploadFile(site.member, fields, { content })).json();

    const download = await site.member.sendRequest(remoteUrl);
    expect(content.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
  });

  it("never uses the client's file name in a path", async () => {
    await uploadFile(site.member, fields, { fileName: '../../outside.jpg' });

    expect(await listNewFiles()).toEqual([expect.stringMatching(/^files\/[0-9a-f-]{36}$/)]);
  });

  it('replaces a capture time in the future with the arrival time', async () => {
    const response = await uploadFile(site.member, {
      ...fields,
      createdAt: '2999-01-01T00:00:00Z',
    });

    expect(Date.parse((await response.json()).createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it("creates a planner's document with a title in any script", async () => {
    const documentFields = buildDocumentFields(site.activity.id, { title: 'Чертёж "A".pdf' });

    await uploadFile(site.planner, documentFields);

    expect(await site.member.pullRecord('document', documentFields.id)).toMatchObject({
      title: 'Чертёж "A".pdf',
      sizeBytes: CONTENT.length,
    });
  });
});

describe('a repeated id', () => {
  it('returns the first record and keeps the first file', async () => {
    const record = await (await uploadFile(site.member, fields)).json();

    const response = await uploadFile(site.member, fields, { content: 'other' });

    expect([response.status, await response.json()]).toEqual([200, record]);
    expect(await (await site.member.sendRequest(record.remoteUrl)).text()).toBe(CONTENT);
    expect(await listNewFiles()).toHaveLength(1);
  });

  it('stores one file when two attempts overlap', async () => {
    const slowAttempt = beginUpload(server, site.member, fields);
    await expect.poll(() => countIncomingFiles(server)).toBe(1);
    const fastResponse = await uploadFile(site.member, fields);

    slowAttempt.stream.end(MULTIPART_END);

    expect([fastResponse.status, await slowAttempt.status]).toEqual([201, 200]);
    expect(await listNewFiles()).toHaveLength(1);
  });

  it('is answered after the whole body is sent, which is when a phone reads the reply', async () => {
    await uploadFile(site.member, fields);
    const { stream, status } = beginUpload(server, site.member, fields);

    stream.write(Buffer.alloc(MAX_FILE_BYTES - CONTENT.length));
    await finished(stream.end(MULTIPART_END), { readable: false });

    expect(await status).toBe(200);
  });

  it('does not revive a deleted attachment', async () => {
    const record = await (await uploadFile(site.member, fields)).json();
    await site.planner.apply(buildDeletion('attachment', record));

    const response = await uploadFile(site.member, fields);

    expect(await response.json()).toMatchObject({ isDeleted: true });
  });

  it('is refused for another user', async () => {
    await uploadFile(site.member, fields);

    expect((await uploadFile(site.planner, fields)).status).toBe(409);
  });
});

describe('a refused upload leaves nothing behind', () => {
  it('without a token', async () => {
    await expectRefusal(await uploadFile(server, fields), 401, 'unauthorized');
  });

  it('from a member who is not assigned', async () => {
    const outsider = await createUserDevice(server);

    await expectRefusal(await uploadFile(outsider, fields), 403, 'not_assigned');
  });

  it('of a document from a member', async () => {
    const response = await uploadFile(site.member, buildDocumentFields(site.activity.id));

    await expectRefusal(response, 403, 'planner_only');
  });

  it.each([
    [{ activityId: randomUUID() }, 404, 'activity_not_found'],
    [{ id: '../1' }, 400, 'invalid_request'],
    [{ mime: 'image/jpeg\r\nX-Header: 1' }, 400, 'invalid_request'],
    [{ createdAt: 'yesterday' }, 400, 'invalid_request'],
    [{ mime: 'text/html' }, 422, 'wrong_media_type'],
    [{ kind: 'video', mime: 'video/mp4', durationSeconds: '181' }, 422, 'video_too_long'],
  ])('with the fields %j', async (overrides, status, code) => {
    await expectRefusal(await uploadFile(site.planner, { ...fields, ...overrides }), status, code);
  });

  it('with an empty file', async () => {
    await expectRefusal(await uploadFile(site.member, fields, { content: '' }), 422, 'file_empty');
  });

  it.each([
    ['application/json', '{}'],
    [MULTIPART_TYPE, 'not multipart'],
    [MULTIPART_TYPE, MULTIPART_END],
    [MULTIPART_TYPE, ''],
  ])('with the type %s and the body %j', async (contentType, body) => {
    const headers = { 'Content-Type': contentType };
    const response = await site.member.sendRequest('/attachments', {
      method: 'POST',
      headers,
      body,
    });

    await expectRefusal(response, 400, 'invalid_request');
  });

  it('whose Content-Length is over the limit, before the body arrives', async () => {
    const headers = { 'Content-Length': 2 * MAX_FILE_BYTES };
    const { stream, status } = beginUpload(server, site.member, fields, headers);

    expect(await status).toBe(413);
    expect(await listNewFiles()).toEqual([]);
    stream.destroy();
  });

  it('whose content is one byte over the limit', async () => {
    const { stream, status } = beginUpload(server, site.member, fields);

    stream.write(Buffer.alloc(MAX_FILE_BYTES + 1 - CONTENT.length));
    stream.end(MULTIPART_END);

    expect(await status).toBe(413);
    expect(await listNewFiles()).toEqual([]);
  });

  it('whose body ends inside the file', async () => {
    const { stream, status } = beginUpload(server, site.member, fields);

    stream.end();

    expect(await status).toBe(400);
    expect(await listNewFiles()).toEqual([]);
  });

  it('whose connection drops', async () => {
    const { stream } = beginUpload(server, site.member, fields);
    await expect.poll(() => countIncomingFiles(server)).toBe(1);

    stream.destroy();

    await expect.poll(listNewFiles).toEqual([]);
    expect(await site.planner.pullRecord('attachment', fields.id)).toBeUndefined();
  });

  it('whose user is unassigned during the transfer', async () => {
    const { stream, status } = beginUpload(server, site.member, fields);
    await expect.poll(() => countIncomingFiles(server)).toBe(1);
    await site.planner.apply(buildDeletion('assignment', site.assignment));

    stream.end(MULTIPART_END);

    expect(await status).toBe(403);
    expect(await listNewFiles()).toEqual([]);
  });
});
