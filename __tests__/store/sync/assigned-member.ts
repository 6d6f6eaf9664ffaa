import { openDevice } from '@/__tests__/support/device';
import type { TestServer } from '@/__tests__/support/stack';
import { createActivity } from '@/dev/stack';

export const EMPTY_QUEUE = { pendingCount: 0, conflictCount: 0, rejectionCount: 0 };

/** A new member, an activity assigned to them, and their synced device. */
export async function arrangeAssignedMember(server: TestServer) {
  const member = await server.createUser();
  const activity = await createActivity(server.planner, server.project, {}, [member.user]);
  return { member, activityId: activity.id, device: await openDevice(member) };
}
