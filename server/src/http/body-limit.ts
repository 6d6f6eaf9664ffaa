import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './api-error';

/** Enough for a form or a JSON body with a few short fields. */
export const SMALL_BODY_BYTES = 16 * 1024;

/** Buffers a body that has no Content-Length, so it does not suit file uploads. */
export function limitBody(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(413, 'too_large', `The request body exceeds ${maxBytes} bytes`);
    },
  });
}
