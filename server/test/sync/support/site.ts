import type { Role } from '../../../../domain/records';
import type { RecordWriter } from '../../../src/sync/write/record-writer';
import { runWriteTransaction, SYSTEM_AUTHOR } from '../../../src/sync/write/write-transaction';
import type { TestServer } from '../../support/test-server';
import { createDevice } from './device';
import { buildActivity, buildAssignment, buildProject } from './factories';

export type Site = Awaited<ReturnType<typeof createSite>>;

export async function createUserDevice(server: TestServer, role: Role = 'member') {
  return createDevice(server.url, await server.createUser({ role }));
}

/** A new project with one activity, its planner, and a member who is assigned to it. */
export async function createSite(server: TestServer) {
  const planner = await createUserDevice(server, 'planner');
  const member = await createUserDevice(server);
  const [project, rootNode] = await planner.applyAll(buildProject());
  const activityChange = buildActivity(project);
  const [activity, assignment] = await planner.applyAll([
    activityChange,
    buildAssignment(activityChange.entityId, member.user.resourceId),
  ]);
  return { planner, member, project, rootNode, activity, assignment };
}

/** Writes as an import does. */
export function writeAsSystem<Result>(server: TestServer, write: (writer: RecordWriter) => Result) {
  return runWriteTransaction(server.dependencies, SYSTEM_AUTHOR, write);
}

export function describeRejection(errorCode: string) {
  return { status: 'rejected', errorCode };
}
