import { TEST_LOGINS, type ApiClient, type Stack } from '@/dev/stack';
import type { TestLoginKey } from '@/dev/stack/test-logins';

export type Team = Record<TestLoginKey, ApiClient>;

/** Creates the four test logins and signs each one in. */
export async function createTeam(stack: Stack): Promise<Team> {
  const planner = await stack.createPlanner();

  async function inviteAndSignIn(key: TestLoginKey): Promise<ApiClient> {
    const user = await planner.inviteUser(TEST_LOGINS[key]);
    return stack.signIn(user.email);
  }

  const [lead, member, secondMember] = await Promise.all([
    inviteAndSignIn('lead'),
    inviteAndSignIn('member'),
    inviteAndSignIn('secondMember'),
  ]);
  return { planner, lead, member, secondMember };
}
