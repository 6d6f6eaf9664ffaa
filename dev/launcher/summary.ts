import { networkInterfaces } from 'node:os';

import { PREVIEW_URL } from '@/dev/preview/addresses';
import { TEST_LOGINS } from '@/dev/stack';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

export function formatSummary(serverPort: number, inboxPageUrl: string): string {
  const lanAddress = findLanAddress();
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, name, role }) => `    ${email.padEnd(22)}${name}, ${role}`,
  );
  return [
    '',
    'Workface is running. Ctrl-C stops everything.',
    '',
    `  Preview                 ${PREVIEW_URL}`,
    `  Server address          http://localhost:${serverPort}`,
    `  Address for a phone     ${lanAddress ? `http://${lanAddress}:${serverPort}` : 'no network'}`,
    `  Inbox (sign-in codes)   ${inboxPageUrl}`,
    '',
    '  Test logins',
    ...loginLines,
    '',
  ].join('\n');
}
