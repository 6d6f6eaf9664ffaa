import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './api-error';

/** Enough for a form or a JSON body with a few short fields. */
export const SMALL_BODY_BYTES = 16 * 1024;

/** Buffers a body that has no Content-Length, so it does not suit file uploads. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  function refuseBody(): never {
    throw new ApiError(413, 'too_large', `The request body exceeds ${maxBytes} bytes`);
  }
  const limitStreamedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });

  // Node enforces a declared length. `bodyLimit` would build a web stream for every request.
  return (context, next) => {
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) {
      return limitStreamedBody(context, next);
    }
    return Number(contentLength) > maxBytes ? refuseBody() : next();
  };
}
