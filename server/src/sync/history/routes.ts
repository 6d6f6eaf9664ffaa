import { createRoute, z } from '@hono/zod-openapi';
import { isPlanner } from '../../../../domain/permissions';
import { requirePlanner, requireUser } from '../../auth/middleware';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { BEARER_SECURITY, describeErrors, describeJsonResponse } from '../../http/openapi';
import { createRouter, type Router } from '../../http/router';
import { idSchema, timestampSchema } from '../field-schemas';
import { isAssignedToActivity, selectReadableRecords } from '../read-access';
import {
  countFieldUpdates,
  historyEntrySchema,
  selectActivityHistory,
  selectFieldUpdates,
} from './history-queries';

const HISTORY_PAGE_SIZE = 50;
const DEFAULT_FIELD_UPDATE_COUNT = 20;
const MAX_FIELD_UPDATE_COUNT = 100;

const activityHistoryRoute = createRoute({
  method: 'get',
  path: '/activities/{id}/history',
  summary: 'List the changes to an activity and its child records, newest first',
  middleware: [requireUser],
  security: BEARER_SECURITY,
  request: {
    params: z.object({ id: idSchema }),
    query: z.object({ before: z.coerce.number().int().positive().optional() }),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ entries: z.array(historyEntrySchema), nextBefore: z.int().nullable() }),
      'One page. `nextBefore` is the `before` of the next page, or null on the last',
    ),
    ...describeErrors(400, 401, 403, 404),
  },
});

const fieldUpdatesRoute = createRoute({
  method: 'get',
  path: '/field-updates',
  summary: 'List the latest updates from the field, and count those since the start of today',
  middleware: [requirePlanner],
  security: BEARER_SECURITY,
  request: {
    query: z.object({
      todayStart: timestampSchema,
      limit: z.coerce.number().int().min(1).max(MAX_FIELD_UPDATE_COUNT).optional(),
    }),
  },
  responses: {
    200: describeJsonResponse(
      z.object({ entries: z.array(historyEntrySchema), todayCount: z.int() }),
      'Newest first',
    ),
    ...describeErrors(400, 401, 403),
  },
});

export function createHistoryRoutes({ database }: Dependencies): Router {
  const router = createRouter();

  router.openapi(activityHistoryRoute, async (context) => {
    const { user } = context.var;
    const activityId = context.req.valid('param').id;
    const [activity] = await selectReadableRecords(database, user, 'activity', [activityId]);
    if (!activity) {
      throw new ApiError(404, 'not_found', 'This activity is not available to you');
    }
    const rows = await selectActivityHistory(database, {
      activityId,
      includesChildren:
        isPlanner(user) || (await isAssignedToActivity(database, user.resourceId, activityId)),
      beforeSequence: context.req.valid('query').before,
      limit: HISTORY_PAGE_SIZE + 1,
    });
    const entries = rows.slice(0, HISTORY_PAGE_SIZE);
    const nextBefore = rows.length > entries.length ? (entries.at(-1)?.sequence ?? null) : null;
    return context.json({ entries, nextBefore }, 200);
  });

  router.openapi(fieldUpdatesRoute, async (context) => {
    const { todayStart, limit = DEFAULT_FIELD_UPDATE_COUNT } = context.req.valid('query');
    const entries = await selectFieldUpdates(database, limit);
    const todayCount = await countFieldUpdates(database, todayStart);
    return context.json({ entries, todayCount }, 200);
  });

  return router;
}
