import { z, type RouteConfig } from '@hono/zod-openapi';
import { ENTITIES } from '../../../domain/entities';
import { MAX_PULL_RECORD_COUNT, MAX_PUSH_BYTES } from '../../../domain/limits';
import { requireUser } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { limitBody } from '../http/body-limit';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from './api-schemas';
import { pullChanges } from './pull/pull-changes';
import { parsePushRequest } from './push/parse-request';
import { patchSchemas } from './push/patch-schemas';
import { pushChanges } from './push/push-changes';
import { PushQueue } from './push/push-queue';

const pushRoute: RouteConfig = {
  method: 'post',
  path: '/sync',
  summary: 'Apply a device’s queued changes in order',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    200: describeJsonResponse(pushResponseSchema, 'One result per change, in order'),
    ...describeErrors(400, 401, 403, 413),
  },
};

const pullRoute: RouteConfig = {
  method: 'get',
  path: '/changes',
  summary: 'Read the records that changed after a cursor',
  security: BEARER_SECURITY,
  request: { query: z.object({ since: z.string().optional() }) },
  responses: {
    200: describeJsonResponse(pullResponseSchema, `At most ${MAX_PULL_RECORD_COUNT} records`),
    ...describeErrors(401, 403),
  },
};

/**
 * These routes bypass `router.openapi`: its validation would refuse a whole push for one malformed
 * change, and a pull's reply arrives from PostgreSQL as JSON text.
 */
export function createSyncRoutes(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const pushQueue = new PushQueue(dependencies);
  const router = createRouter();
  router.openAPIRegistry.registerPath(pushRoute);
  router.openAPIRegistry.registerPath(pullRoute);
  for (const entity of ENTITIES) {
    const name = `${entity.charAt(0).toUpperCase()}${entity.slice(1)}Patch`;
    router.openAPIRegistry.register(name, patchSchemas[entity]);
  }

  router.post('/sync', requireUser, limitBody(MAX_PUSH_BYTES), async (context) => {
    const push = { ...parsePushRequest(await context.req.text()), user: context.var.user };
    return context.json({ results: await pushChanges(database, pushQueue, push) });
  });

  router.get('/changes', requireUser, async (context) => {
    const since = context.req.query('since');
    const json = await pullChanges(database, context.var.user.id, since);
    return context.body(json, 200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
    });
  });

  return router;
}
