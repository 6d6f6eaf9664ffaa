import { randomUUID } from 'node:crypto';

import type { User } from '../../../domain/records';
import { APP_SESSION_SECONDS, createSessionStore } from '../../src/auth/sessions';
import {
  runWriteTransaction,
  SYSTEM_AUTHOR,
  type WriteDependencies,
} from '../../src/sync/write/write-transaction';
import { createUser, type NewUser } from '../../src/users/create-user';

/** Creates a member with a unique address, unless `overrides` differ, and a token for it. */
export async function createUserWithToken(
  dependencies: WriteDependencies,
  overrides: Partial<NewUser> = {},
) {
  const newUser: NewUser = {
    name: `Test ${overrides.role ?? 'member'}`,
    email: `${randomUUID()}@example.com`,
    role: 'member',
    ...overrides,
  };
  const user = await runWriteTransaction(dependencies, SYSTEM_AUTHOR, (writer) =>
    createUser(writer, newUser),
  );
  const sessions = createSessionStore(dependencies.database);
  return { user, token: await sessions.createToken(user.id, APP_SESSION_SECONDS) };
}

export function updateUser(dependencies: WriteDependencies, user: User, patch: Partial<User>) {
  return runWriteTransaction(dependencies, SYSTEM_AUTHOR, (writer) =>
    writer.update('user', user, patch),
  );
}
