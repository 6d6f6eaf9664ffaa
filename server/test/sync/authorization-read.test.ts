import { beforeAll, describe, expect, test } from 'vitest';

import { ENTITIES } from '../../../domain/entities';
import { recordSchemas } from '../../src/sync/record-schemas';
import { useTestServer } from '../support/test-server';
import { buildUpdate } from './support/changes';
import { writeAsSystem } from './support/site';
import {
  ACTORS,
  ASSIGNEES_AND_PLANNER,
  createSharedActivity,
  EVERYONE,
  OWNER,
  OWNER_AND_PLANNER,
  PLANNER,
} from './support/shared-activity';
import { connectSocket } from './support/sockets';

const server = useTestServer();

/** The record's name in `createSharedActivity`, its entity, and who reads it. */
const READERS = [
  ['organization', 'organization', EVERYONE],
  ['user', 'user', OWNER_AND_PLANNER],
  ['resource', 'resource', EVERYONE],
  ['project', 'project', ASSIGNEES_AND_PLANNER],
  ['rootNode', 'wbsNode', ASSIGNEES_AND_PLANNER],
  ['emptyNode', 'wbsNode', PLANNER],
  ['activity', 'activity', ASSIGNEES_AND_PLANNER],
  ['related', 'activity', ASSIGNEES_AND_PLANNER],
  ['unrelated', 'activity', PLANNER],
  ['assignment', 'assignment', ASSIGNEES_AND_PLANNER],
  ['assignmentRule', 'assignmentRule', PLANNER],
  ['step', 'step', ASSIGNEES_AND_PLANNER],
  ['relatedStep', 'step', PLANNER],
  ['codeType', 'codeType', EVERYONE],
  ['activityCode', 'activityCode', ASSIGNEES_AND_PLANNER],
  ['udfDef', 'udfDef', EVERYONE],
  ['udfValue', 'udfValue', ASSIGNEES_AND_PLANNER],
  ['notebookTopic', 'notebookTopic', ASSIGNEES_AND_PLANNER],
  ['document', 'document', ASSIGNEES_AND_PLANNER],
  ['relationship', 'relationship', ASSIGNEES_AND_PLANNER],
  ['attachment', 'attachment', ASSIGNEES_AND_PLANNER],
  ['star', 'star', OWNER],
  ['timesheet', 'timesheet', OWNER_AND_PLANNER],
  ['timeEntry', 'timeEntry', OWNER_AND_PLANNER],
];

let site;
beforeAll(async () => {
  site = await createSharedActivity(server);
});

async function filterActors(isIncluded) {
  const verdicts = await Promise.all(ACTORS.map((actor) => isIncluded(site.devices[actor])));
  return ACTORS.filter((_, index) => verdicts[index]);
}

test('the table covers every entity', () => {
  expect([...new Set(READERS.map(([, entity]) => entity))]).toEqual(ENTITIES);
});

describe.for(READERS)('%s (%s), read by %j,', ([name, entity, expectedReaders]) => {
  test('is pulled by its readers only', async () => {
    expect(await filterActors((device) => device.pullRecord(entity, site[name].id))).toEqual(
      expectedReaders,
    );
  });

  test('is pulled in the shape that openapi.json describes', async () => {
    const record = await site.devices[expectedReaders[0]].pullRecord(entity, site[name].id);

    expect(recordSchemas[entity].parse(record)).toEqual(record);
  });

  test('is in the push reply of its readers only', async () => {
    const change = buildUpdate(entity, site[name], { unknownField: 1 });

    expect(await filterActors(async (device) => (await device.pushOne(change)).record)).toEqual(
      expectedReaders,
    );
  });

  test('is announced to its readers only', async () => {
    const connections = await Promise.all(
      ACTORS.map((actor) => connectSocket(server.url, site.devices[actor].token)),
    );
    const listNotified = () => ACTORS.filter((_, index) => connections[index].events.length > 0);

    await writeAsSystem(server, (writer) => writer.updateWithoutVersion(entity, site[name], {}));

    await expect.poll(listNotified).toEqual(expect.arrayContaining(expectedReaders));
    // A socket receives its disconnection after any event that was sent to it.
    const deactivatedUserIds = ACTORS.map((actor) => site.devices[actor].user.id);
    server.dependencies.events.publishCommit({
      isReadByEveryone: false,
      readerIds: [],
      timesheetReaderIds: [],
      deactivatedUserIds,
      pushingDevices: [],
    });
    await expect.poll(() => connections.some(({ socket }) => socket.connected)).toBe(false);
    expect(listNotified()).toEqual(expectedReaders);
  });
});
