import { io } from 'socket.io-client';

import type { ApiClient } from './client';

export interface ChangeSocket {
  /** Does nothing while the socket is connected or retrying. */
  connect(): void;
  disconnect(): void;
}

/** `onHint` means "pull now": after an event, and after a connection, which may have missed one. */
export function createChangeSocket(
  api: ApiClient,
  deviceId: string,
  onHint: () => void,
): ChangeSocket {
  const socket = io(api.serverAddress, {
    auth: { token: api.token, deviceId },
    transports: ['websocket'],
    reconnectionDelayMax: 60_000,
    autoConnect: false,
    forceNew: true,
  });
  socket.on('connect', onHint);
  socket.on('activity.changed', onHint);
  socket.on('timesheet.changed', onHint);
  socket.on('disconnect', (reason) => {
    // The server closes the socket of a revoked token or license; a sync finds out which it was.
    if (reason === 'io server disconnect') {
      onHint();
    }
  });
  return {
    connect: () => void (socket.active || socket.connect()),
    disconnect: () => void socket.disconnect(),
  };
}
