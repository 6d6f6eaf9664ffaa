import type { Server } from 'node:net';

/** Returns the bound port, which the operating system chooses when 0 was requested. */
export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}
