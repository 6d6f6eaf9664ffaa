import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ENTITIES } from '../../../domain/entities';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { patchSchemas } from '../../src/sync/push/patch-schemas';
import { recordSchemas } from '../../src/sync/record-schemas';
import { useTestServer } from '../support/test-server';
import { buildUpdate, getMissingBase } from './support/changes';
import { buildActivity, buildNote, buildResource, MONDAY } from './support/factories';
import { createSite, createUserDevice, describeRejection } from './support/site';
import { createSharedActivity } from './support/shared-activity';

const server = useTestServer();

const postBody = (device, body) =>
  device.sendRequest('/sync', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });

describe('limits', () => {
  const buildNotes = (activity, count, body = '') =>
    Array.from({ length: count }, () => buildNote(activity.id, body));

  test('500 changes are accepted', async () => {
    const { member, activity } = await createSite(server);

    expect(await member.applyAll(buildNotes(activity, MAX_PUSH_CHANGE_COUNT))).toHaveLength(500);
  });

  test('501 changes are refused with the limit, and none is applied', async () => {
    const { member, activity } = await createSite(server);
    const changes = buildNotes(activity, MAX_PUSH_CHANGE_COUNT + 1);

    const response = await member.postJson('/sync', { deviceId: 'phone', changes });

    expect([response.status, (await response.json()).message]).toEqual([
      413,
      expect.stringContaining('500'),
    ]);
    expect((await member.pullPage()).records.notebookTopic).toBeUndefined();
  });

  test.for([
    [MAX_PUSH_BYTES, 200],
    [MAX_PUSH_BYTES + 1, 413],
  ])('a body of %d bytes gets status %d', async ([byteCount, expectedStatus]) => {
    const member = await createUserDevice(server);
    const body = JSON.stringify({ deviceId: 'phone', changes: [] }).padEnd(byteCount);

    expect((await postBody(member, body)).status).toBe(expectedStatus);
  });

  test('a text of 100,000 characters is stored, and a longer one is rejected with the limit', async () => {
    const { member, activity } = await createSite(server);
    const body = 'é'.repeat(MAX_TEXT_LENGTH);

    const results = await member.push([
      buildNote(activity.id, body),
      buildNote(activity.id, `${body}é`),
    ]);

    expect(results).toMatchObject([
      { record: { body } },
      { errorMessage: expect.stringContaining('100000') },
    ]);
  });

  test('an activity code at the text limit fits its index', async () => {
    const { planner, project } = await createSite(server);
    const code = randomBytes(MAX_TEXT_LENGTH / 2).toString('hex');

    expect(await planner.apply(buildActivity(project, { code }))).toMatchObject({ code });
  });
});

test.for([
  '',
  '{',
  '[]',
  'null',
  '{"deviceId":"","changes":[]}',
  '{"deviceId":"\\u0000","changes":[]}',
  '{"deviceId":"phone"}',
])('the body %j gets status 400', async (body) => {
  const member = await createUserDevice(server);

  expect((await postBody(member, body)).status).toBe(400);
});

test.for([{ body: 'a\0b' }, { body: 'a\ud800' }, { 'a\0b': 1 }])(
  'the patch %j is rejected',
  async (patch) => {
    const { member, activity } = await createSite(server);
    const note = await member.apply(buildNote(activity.id));

    expect(await member.pushOne(buildUpdate('notebookTopic', note, patch))).toMatchObject(
      describeRejection('invalid_change'),
    );
  },
);

describe('generated input', () => {
  const EDGE_VALUES = [
    ...[null, true, false, 0, -1, 0.25, 100, 2 ** 31, 1e308, 5e-324, [], ['North', '\0'], {}],
    ...[
      '',
      ' ',
      '\0',
      '\ud800',
      'North',
      '24:00',
      '08:00',
      'submitted',
      'approved',
      'completed',
      'number',
      'SS',
    ],
    ...[
      '0000-01-01',
      '9999-12-31',
      '2027-02-30',
      MONDAY,
      '0000-01-01T00:00:00.000Z',
      '2027-03-08T23:59:60.000Z',
    ],
  ];

  /** Changes to real records with one or two fields replaced, so that most pass the first checks. */
  function generateChanges(site) {
    const ids = ENTITIES.map((entity) => site[entity].id);
    const value = fc.oneof(
      fc.constantFrom(...EDGE_VALUES),
      fc.constantFrom(...ids, ids[0].toUpperCase()),
      fc.jsonValue({ maxDepth: 1 }),
    );
    const change = fc.constantFrom(...ENTITIES).chain((entity) => {
      const fields = Object.keys(patchSchemas[entity].shape);
      const wholePatch = Object.fromEntries(fields.map((field) => [field, site[entity][field]]));
      return fc
        .record({
          base: fc.oneof(fc.constant(site[entity]), fc.uuid().map(getMissingBase)),
          patch: fc.constantFrom({}, wholePatch),
          overrides: fc.dictionary(fc.constantFrom(...fields), value, { maxKeys: 2 }),
        })
        .map(({ base, patch, overrides }) => buildUpdate(entity, base, { ...patch, ...overrides }));
    });
    const envelopeField = fc.constantFrom(...Object.keys(buildResource()));
    const brokenChange = fc
      .tuple(change, envelopeField, value)
      .map(([valid, field, invalid]) => ({ ...valid, [field]: invalid }));
    return fc.array(fc.oneof({ arbitrary: change, weight: 6 }, brokenChange, fc.jsonValue()), {
      maxLength: 40,
      size: 'max',
    });
  }

  test('as a body never fails the server', async () => {
    const member = await createUserDevice(server);
    const envelope = fc.record({
      deviceId: fc.string({ unit: 'binary' }),
      changes: fc.jsonValue(),
    });
    const body = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      envelope.map((value) => JSON.stringify(value)),
    );

    await fc.assert(
      fc.asyncProperty(body, async (text) => {
        expect([200, 400]).toContain((await postBody(member, text)).status);
      }),
    );
  });

  test.for(['owner', 'planner'])(
    'as the %s’s changes gets one result each, and leaves valid records',
    async (actor) => {
      const site = await createSharedActivity(server);
      // A generated change may deactivate the target user, who must not be the one pushing.
      site.user = site.devices.outsider.user;
      const device = site.devices[actor];

      await fc.assert(
        fc.asyncProperty(generateChanges(site), async (changes) => {
          expect(await device.push(changes)).toHaveLength(changes.length);
        }),
      );

      const invalidKeys = [...(await device.pull())].filter(
        ([key, record]) => !recordSchemas[key.split('/')[0]].safeParse(record).success,
      );
      expect(invalidKeys).toEqual([]);
    },
  );

  test.for(['owner', 'planner'])('as the %s’s refused change writes nothing', async (actor) => {
    const site = await createSharedActivity(server);
    site.user = site.devices.outsider.user;
    const device = site.devices[actor];
    const selectLastSequence = async () =>
      (await server.database.execute('select max(sequence) from commits')).rows;

    await fc.assert(
      fc.asyncProperty(generateChanges(site), async ([change]) => {
        const sequenceBefore = await selectLastSequence();
        fc.pre((await device.pushOne(change)).status !== 'ok');
        expect(await selectLastSequence()).toEqual(sequenceBefore);
      }),
    );
  });
});
