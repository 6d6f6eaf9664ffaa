import { createRoute, z } from '@hono/zod-openapi';

import type { Activity } from '../../../domain/records';
import { requirePlanner } from '../auth/middleware';
import { findRecord } from '../db/record-queries';
import { LOOKUP_STATES } from '../db/schema/geocoding';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeErrors, describeJsonResponse } from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { findLookupState } from './address-lookups';

const stateSchema = z.enum(['none', 'disabled', ...LOOKUP_STATES]).openapi({
  description:
    'none: no address. disabled: the server has no geocoder. unavailable: the geocoder failed and will be asked again.',
});

const geocodingStateRoute = createRoute({
  method: 'get',
  path: '/activities/{id}/geocoding',
  summary: 'Tell whether an activity has coordinates, or why not',
  security: BEARER_SECURITY,
  middleware: [requirePlanner],
  request: { params: z.object({ id: z.uuid() }) },
  responses: {
    200: describeJsonResponse(z.object({ state: stateSchema }), 'The state of the saved address'),
    ...describeErrors(400, 401, 403, 404),
  },
});

export function createGeocodingRoutes({ config, database }: Dependencies): Router {
  async function getGeocodingState(activity: Activity): Promise<z.infer<typeof stateSchema>> {
    if (activity.lat !== null) {
      return 'located';
    }
    if (!activity.locationText?.trim()) {
      return 'none';
    }
    if (!config.geocoderUrl) {
      return 'disabled';
    }
    const state = await findLookupState(database, activity.id);
    // The coordinates of a located address are not yet on this activity.
    return state === null || state === 'located' ? 'pending' : state;
  }

  const router = createRouter();
  router.openapi(geocodingStateRoute, async (context) => {
    const activity = await findRecord(database, 'activity', context.req.valid('param').id);
    if (!activity || activity.isDeleted) {
      throw new ApiError(404, 'not_found', 'That activity is not on the server');
    }
    return context.json({ state: await getGeocodingState(activity) }, 200);
  });
  return router;
}
