import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { MAX_SCHEDULE_BYTES } from '../../../domain/limits';
import { deleteExpiredJobs, findJob, getUploadDirectory } from '../../src/import/jobs/job-store';
import { getLocation, signInToPlannerPage } from '../support/sign-in';
import { HALF_DONE, useImportFixture } from './import-fixture';
import { PUMP_STATION, XER } from './schedule-files';

const { server, importFile, editRecord, findActivity, listRecords } = useImportFixture();
let headers: Record<string, string>;

async function signInPlanner() {
  const { user } = await server.createUser({ role: 'planner' });
  return signInToPlannerPage(server, user.email);
}

beforeAll(async () => {
  headers = await signInPlanner();
});

const getPage = async (pagePath: string) =>
  (await server.sendRequest(pagePath, { headers })).text();

async function waitForJob(jobPath: string) {
  await expect
    .poll(async () => JSON.parse(await getPage(`${jobPath}/progress`)).progress)
    .toBeNull();
  return getPage(jobPath);
}

async function uploadFile(content: string, fileName = 'schedule.xer') {
  const body = new FormData();
  body.append('file', new Blob([content]), fileName);
  const jobPath = getLocation(
    await server.sendRequest('/planner/imports', { method: 'POST', headers, body }),
  );
  return { jobPath, jobId: path.basename(jobPath), page: await waitForJob(jobPath) };
}

function createApplyForm(page: string) {
  return { project: '1', 'fingerprint:1': /name="fingerprint:1" value="(\w+)"/.exec(page)?.[1] };
}

function listUploads() {
  return readdir(path.join(getUploadDirectory(server.dependencies.config.mediaDirectory), 'files'));
}

test.each(['/planner', `/planner/progress/${crypto.randomUUID()}`, '/planner/payroll'])(
  '%s needs a signed-in planner',
  async (pagePath) => {
    expect(getLocation(await server.sendRequest(pagePath))).toBe('/planner/sign-in');
  },
);

test('refuses an upload from another site', async () => {
  const response = await server.sendRequest('/planner/imports', {
    method: 'POST',
    headers: { ...headers, 'Sec-Fetch-Site': 'cross-site' },
    body: new FormData(),
  });

  expect(response.status).toBe(403);
});

test('refuses an oversized upload before it is sent', async () => {
  const upload = request(`${server.url}/planner/imports`, {
    method: 'POST',
    headers: {
      ...headers,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 2 * MAX_SCHEDULE_BYTES,
    },
  });
  upload.flushHeaders();

  const response = await new Promise((resolve) => upload.on('response', resolve));

  expect(response.statusCode).toBe(413);
  expect(await text(response)).toContain('larger than the limit of 250 MB');
  upload.destroy();
});

test('imports once when the form is sent twice, and deletes the upload', async () => {
  const { jobPath, jobId, page } = await uploadFile(XER);

  await Promise.all(
    [1, 2].map(() => server.postForm(`${jobPath}/apply`, createApplyForm(page), headers)),
  );

  expect(await waitForJob(jobPath)).toContain('<h1>Imported</h1>');
  expect(await listRecords('activity')).toHaveLength(6);
  await expect.poll(listUploads).not.toContain(jobId);
});

test('shows a new preview instead of applying one that is out of date', async () => {
  await importFile(PUMP_STATION);
  const { jobPath, page } = await uploadFile(
    PUMP_STATION.updateActivity('A1020', { remain_drtn_hr_cnt: 48 }).text,
  );
  await editRecord('activity', { code: 'A1020' }, HALF_DONE);

  await server.postForm(
    `${jobPath}/apply`,
    { ...createApplyForm(page), preferFile: 'on' },
    headers,
  );

  expect(await waitForJob(jobPath)).toContain('changed after your last preview');
  expect(await findActivity('A1020')).toMatchObject(HALF_DONE);
});

test('shows the file’s text and name as text', async () => {
  const file = PUMP_STATION.updateActivity('A1020', { task_name: '<script>x</script>' });

  const { page } = await uploadFile(file.text, '<img src=x>.xer');

  expect(page).toContain('&lt;script&gt;x&lt;/script&gt;');
  expect(page).toContain('&lt;img src=x&gt;.xer');
});

test('hides an upload from other planners', async () => {
  const { jobPath } = await uploadFile(XER);

  const response = await server.sendRequest(jobPath, { headers: await signInPlanner() });

  expect(response.status).toBe(404);
});

test('offers to retry a job whose server process stopped', async () => {
  const { jobPath } = await uploadFile(XER);
  await server.database.execute(sql`
    update import_jobs set state = '{"name":"applying"}', progress = 0.5, updated_at = now() - interval '1 minute'`);
  expect(await getPage(jobPath)).toContain('Try again');

  await server.postForm(`${jobPath}/preview`, {}, headers);

  expect(await waitForJob(jobPath)).toContain('<h1>Preview</h1>');
});

test('deletes an upload that was left for a day', async () => {
  const { jobId } = await uploadFile(XER);
  await server.database.execute(
    sql`update import_jobs set updated_at = now() - interval '25 hours'`,
  );

  await deleteExpiredJobs(server.dependencies);

  expect(await findJob(server.database, jobId)).toBeNull();
  expect(await listUploads()).not.toContain(jobId);
});
