import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';
const MAX_QUERY_LENGTH = 300;

interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Returns `error.message` without the bound values that database errors include. */
export function getSafeErrorMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query.slice(0, MAX_QUERY_LENGTH)}`;
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return 'Data exception';
  }
  return error.message;
}

/** Copies an allowlist of properties, because `params`, `detail` and others hold users' data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: getSafeErrorMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes one JSON object per line. Pass an error as `{ err }`, with a message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
