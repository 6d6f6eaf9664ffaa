import { Command } from 'commander';

import { addImportCommands } from './import/commands';
import { getSafeErrorMessage } from './logger';
import { addUserCommands } from './users/commands';

/** Node reports a refused connection to a host with several addresses without a message. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  const cause = error.cause === undefined ? '' : ` (${describeError(error.cause)})`;
  return getSafeErrorMessage(error) + cause;
}

// npm runs a script in its package's directory; relative file arguments refer to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` can close the pipe before the output ends.
process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));

const program = new Command('workface').description('Administer a Workface server');
addUserCommands(program);
addImportCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
