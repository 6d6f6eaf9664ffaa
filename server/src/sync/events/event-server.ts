import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import type { Session, SessionStore } from '../../auth/sessions';
import type { Database } from '../../db/database';
import type { Logger } from '../../logger';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

export interface UserDevice {
  userId: string;
  deviceId: string;
}

/** Who can read what a committed transaction wrote. */
export interface CommitNotice {
  isReadByEveryone: boolean;
  readerIds: string[];
  timesheetReaderIds: string[];
  deactivatedUserIds: string[];
  /** They pull after their push's reply, so they get no event. */
  pushingDevices: UserDevice[];
}

/** Each method reaches the sockets of every server process on the same database. */
export interface EventServer {
  attach(httpServer: HttpServer): void;
  publishCommit(notice: CommitNotice): void;
  disconnectSession(sessionId: string): void;
  /** Closes this process's sockets and the attached HTTP server. */
  close(): Promise<void>;
}

interface HintEvents {
  'activity.changed': () => void;
  'timesheet.changed': () => void;
}

type NoEvents = Record<string, never>;
type HintSocket = Socket<NoEvents, HintEvents, NoEvents, { session: Session }>;

const getUserRoom = (userId: string): string => `user:${userId}`;
const getDeviceRoom = ({ userId, deviceId }: UserDevice): string => `device:${userId}:${deviceId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createEventServer(dependencies: {
  database: Database;
  logger: Logger;
  sessions: SessionStore;
}): EventServer {
  const { database, logger, sessions } = dependencies;
  const io = new Server<NoEvents, HintEvents, NoEvents, { session: Session }>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(database.$client, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket event was not relayed'),
    }),
  });

  /** Returns the session, or the error code that the client receives as `connect_error`. */
  async function authenticateSocket(socket: HintSocket): Promise<Session | string> {
    const token: unknown = socket.handshake.auth.token;
    try {
      const session = typeof token === 'string' ? await sessions.findByToken(token) : null;
      if (!session) {
        return 'unauthorized';
      }
      return session.user.isLicenseActive ? session : 'license_inactive';
    } catch (error) {
      logger.error({ err: error }, 'Socket authentication failed');
      return 'internal_error';
    }
  }

  io.use(async (socket, next) => {
    const outcome = await authenticateSocket(socket);
    if (typeof outcome === 'string') {
      return next(new Error(outcome));
    }
    socket.data.session = outcome;
    next();
  });

  io.on('connection', async (socket) => {
    const { session } = socket.data;
    const userId = session.user.id;
    const deviceId: unknown = socket.handshake.auth.deviceId;
    const deviceRooms = typeof deviceId === 'string' ? [getDeviceRoom({ userId, deviceId })] : [];
    await socket.join([getUserRoom(userId), getSessionRoom(session.id), ...deviceRooms]);
    // A revocation between the first check and the join found no socket to close.
    if (typeof (await authenticateSocket(socket)) === 'string') {
      socket.disconnect(true);
    }
  });

  return {
    attach(httpServer) {
      io.attach(httpServer);
    },

    publishCommit(notice) {
      const recipients = io.except(notice.pushingDevices.map(getDeviceRoom));
      function emitToUsers(userIds: string[], event: keyof HintEvents): void {
        // An empty room list would address every socket.
        if (userIds.length > 0) {
          recipients.to(userIds.map(getUserRoom)).emit(event);
        }
      }

      if (notice.isReadByEveryone) {
        recipients.emit('activity.changed');
      } else {
        emitToUsers(notice.readerIds, 'activity.changed');
      }
      emitToUsers(notice.timesheetReaderIds, 'timesheet.changed');
      for (const userId of notice.deactivatedUserIds) {
        io.in(getUserRoom(userId)).disconnectSockets(true);
      }
    },

    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },

    async close() {
      // `io.close` throws on a server that was never attached, as in the command line.
      await (io.httpServer ? io.close() : io.of('/').adapter.close());
    },
  };
}
