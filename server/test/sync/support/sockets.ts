import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves once connected, and rejects with the server's reason. Closes when the test ends. */
export async function connectSocket(serverUrl: string, token: unknown, deviceId?: string) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token, deviceId },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: unknown[][] = [];
  socket.onAny((...event) => events.push(event));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
  });
  return { socket, events };
}
