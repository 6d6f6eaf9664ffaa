import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';
import { describeErrors, describeJsonResponse } from './openapi';
import { createRouter, type Router } from './router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Identify the service and check its database connection',
  responses: {
    200: describeJsonResponse(
      z.object({ service: z.literal('workface'), status: z.literal('ok') }),
      'The server can serve requests',
    ),
    ...describeErrors(503),
  },
});

export function createHealthRoutes({ database, logger }: Dependencies): Router {
  const router = createRouter();
  router.openapi(healthRoute, async (context) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      throw new ApiError(503, 'database_unavailable', 'The server cannot reach its database');
    }
    return context.json({ service: 'workface' as const, status: 'ok' as const }, 200);
  });
  return router;
}
