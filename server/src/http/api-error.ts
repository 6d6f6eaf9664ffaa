import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { RuleViolationError } from '../../../domain/rule-violation';
import type { Logger } from '../logger';

/** Ends a request with `status` and the body `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Maps any error to its response. An unexpected one is logged and its message is not exposed. */
export function convertToApiError(error: Error, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof RuleViolationError) {
    return new ApiError(422, error.code, error.message);
  }
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 403 ? 'forbidden' : 'invalid_request';
    return new ApiError(error.status, code, error.message || 'The request was refused');
  }
  logger.error({ err: error }, 'Request failed');
  return new ApiError(500, 'internal_error', 'The server could not finish this. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { status, code, message } = convertToApiError(error, logger);
    return context.json({ code, message }, status);
  };
}
