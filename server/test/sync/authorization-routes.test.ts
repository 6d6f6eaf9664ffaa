import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDocumentFields, buildPhotoFields, uploadFile } from '../attachments/support';
import { updateUser } from '../support/test-user';
import { MONDAY } from './support/factories';
import { createUserDevice } from './support/site';
import {
  ACTORS,
  ASSIGNEES_AND_PLANNER,
  createSharedActivity,
  EVERYONE,
  PLANNER,
} from './support/shared-activity';

const server = useTestServer();

let site;
let inactivePlanner;
const fileIds = {};

beforeAll(async () => {
  site = await createSharedActivity(server);
  inactivePlanner = await createUserDevice(server, 'planner');
  await updateUser(server.dependencies, inactivePlanner.user, { isLicenseActive: false });
  const uploads = {
    photo: buildPhotoFields(site.activity.id),
    relatedPhoto: buildPhotoFields(site.related.id),
    document: buildDocumentFields(site.activity.id),
    relatedDocument: buildDocumentFields(site.related.id),
  };
  for (const [name, fields] of Object.entries(uploads)) {
    await uploadFile(site.devices.planner, fields);
    fileIds[name] = fields.id;
  }
});

const createGetRequest = (buildPath) => (client) => client.sendRequest(buildPath());

// prettier-ignore
const REQUESTS = [
  ['push', EVERYONE, (client) => client.postJson('/sync', { deviceId: 'phone', changes: [] })],
  ['pull', EVERYONE, createGetRequest(() => '/changes')],
  ['read an activity’s history', ASSIGNEES_AND_PLANNER, createGetRequest(() => `/activities/${site.activity.id}/history`)],
  ['read a related activity’s history', ASSIGNEES_AND_PLANNER, createGetRequest(() => `/activities/${site.related.id}/history`)],
  ['read an unrelated activity’s history', PLANNER, createGetRequest(() => `/activities/${site.unrelated.id}/history`)],
  ['read the field updates', PLANNER, createGetRequest(() => `/field-updates?todayStart=${site.activity.updatedAt}`)],
  ['read the geocoding state', PLANNER, createGetRequest(() => `/activities/${site.activity.id}/geocoding`)],
  ['upload a photo', ASSIGNEES_AND_PLANNER, (client) => uploadFile(client, buildPhotoFields(site.activity.id))],
  ['upload a photo to a related activity', PLANNER, (client) => uploadFile(client, buildPhotoFields(site.related.id))],
  ['upload a document', PLANNER, (client) => uploadFile(client, buildDocumentFields(site.activity.id))],
  ['download a photo', ASSIGNEES_AND_PLANNER, createGetRequest(() => `/attachments/${fileIds.photo}/file`)],
  ['download a related activity’s photo', PLANNER, createGetRequest(() => `/attachments/${fileIds.relatedPhoto}/file`)],
  ['download a document', ASSIGNEES_AND_PLANNER, createGetRequest(() => `/documents/${fileIds.document}/file`)],
  ['download a related activity’s document', PLANNER, createGetRequest(() => `/documents/${fileIds.relatedDocument}/file`)],
  ['export payroll', PLANNER, createGetRequest(() => `/exports/payroll?from=${MONDAY}&to=${MONDAY}&format=csv`)],
  ['export progress', PLANNER, createGetRequest(() => `/exports/progress/${site.project.id}`)],
  ['invite a user', PLANNER, (client) => client.postJson('/users', { name: 'Maria', email: `${randomUUID()}@example.com`, role: 'member' })],
];

async function getVerdict(response) {
  await response.arrayBuffer();
  if (response.ok) {
    return 'ok';
  }
  return [403, 404].includes(response.status) ? 'denied' : response.status;
}

describe.for(REQUESTS)('a request to %s', ([, allowedActors, sendRequest]) => {
  test(`is open only to ${allowedActors.join(', ')}`, async () => {
    const verdicts = await Promise.all(
      ACTORS.map(async (actor) => getVerdict(await sendRequest(site.devices[actor]))),
    );

    expect(verdicts).toEqual(
      ACTORS.map((actor) => (allowedActors.includes(actor) ? 'ok' : 'denied')),
    );
  });

  test('needs a token', async () => {
    expect(await (await sendRequest(server)).json()).toMatchObject({ code: 'unauthorized' });
  });

  test('needs an active license', async () => {
    expect(await (await sendRequest(inactivePlanner)).json()).toMatchObject({
      code: 'license_inactive',
    });
  });
});
