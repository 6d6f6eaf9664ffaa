import { createRoute, z } from '@hono/zod-openapi';

import { findRecord } from '../db/record-queries';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { limitBody, SMALL_BODY_BYTES } from '../http/body-limit';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { recordSchemas } from '../sync/record-schemas';
import { redeemAuthorizationCode } from './authorization-codes';
import { assertLicenseActive, getBearerSession } from './middleware';
import { APP_SESSION_SECONDS } from './sessions';

const exchangeCodeRoute = createRoute({
  method: 'post',
  path: '/auth/token',
  summary: 'Exchange the one-time code of the sign-in page for a bearer token',
  middleware: [limitBody(SMALL_BODY_BYTES)],
  request: { body: describeJsonBody(z.object({ code: z.string(), codeVerifier: z.string() })) },
  responses: {
    200: describeJsonResponse(
      z.object({ token: z.string(), user: recordSchemas.user }),
      'The token and its user',
    ),
    ...describeErrors(400, 401, 403),
  },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Revoke the bearer token, also while the license is inactive',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The token is revoked' }, ...describeErrors(401) },
});

export function createTokenRoutes({ database, events, sessions }: Dependencies): Router {
  const router = createRouter();

  router.openapi(exchangeCodeRoute, async (context) => {
    const { code, codeVerifier } = context.req.valid('json');
    const userId = await redeemAuthorizationCode(database, code, codeVerifier);
    const user = userId ? await findRecord(database, 'user', userId) : null;
    if (!user) {
      throw new ApiError(401, 'unauthorized', 'Sign-in failed. Try again.');
    }
    assertLicenseActive(user);
    const token = await sessions.createToken(user.id, APP_SESSION_SECONDS);
    context.header('Cache-Control', 'no-store');
    return context.json({ token, user }, 200);
  });

  router.openapi(signOutRoute, async (context) => {
    const session = await getBearerSession(context);
    await sessions.deleteSession(session.id);
    events.disconnectSession(session.id);
    return context.body(null, 204);
  });
  return router;
}
