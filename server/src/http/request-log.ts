import type { MiddlewareHandler } from 'hono';

import type { Logger } from '../logger';
import type { AppEnv } from './router';

/** Omits the query string, headers and body, which hold tokens, codes and users' text. */
export function logRequests(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        path: context.req.path,
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
        userId: context.var.user?.id,
      },
      'Request',
    );
  };
}
