import type { Command } from 'commander';

import { normalizeEmailAddress } from '../../../domain/email-address';
import type { User } from '../../../domain/records';
import { runWithDatabase } from '../command-database';
import type { RecordWriter } from '../sync/write/record-writer';
import { runWriteTransaction, SYSTEM_AUTHOR } from '../sync/write/write-transaction';
import { createUser, newUserSchema, type NewUser } from './create-user';
import { findUserByEmail } from './queries';

/** Promoting an existing user lets an operator recover when no planner can sign in. */
async function createOrPromotePlanner(writer: RecordWriter, newUser: NewUser): Promise<User> {
  const user = await findUserByEmail(writer.database, normalizeEmailAddress(newUser.email));
  if (!user) {
    return createUser(writer, newUser);
  }
  return user.role === 'planner' && user.isLicenseActive
    ? user
    : writer.update('user', user, { role: 'planner', isLicenseActive: true });
}

export function addUserCommands(program: Command): void {
  program
    .command('create-planner')
    .description('create a planner, or make the user with this address an active planner')
    .requiredOption('--email <address>', 'the address that receives sign-in codes')
    .requiredOption('--name <name>', 'the name of a new user')
    .action(async (options: { email: string; name: string }) => {
      const result = newUserSchema.safeParse({ ...options, role: 'planner' });
      if (!result.success) {
        const lines = result.error.issues.map(({ path, message }) => `--${path.join()} ${message}`);
        throw new Error(lines.join('; '));
      }
      const planner = await runWithDatabase((dependencies) =>
        runWriteTransaction(dependencies, SYSTEM_AUTHOR, (writer) =>
          createOrPromotePlanner(writer, result.data),
        ),
      );
      console.log(`${planner.name} can sign in as a planner with ${planner.email}`);
    });
}
