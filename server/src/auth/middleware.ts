import type { Context, MiddlewareHandler } from 'hono';

import { isPlanner, PLANNER_ONLY } from '../../../domain/permissions';
import type { User } from '../../../domain/records';
import { ApiError } from '../http/api-error';
import type { AppEnv } from '../http/router';
import type { Session } from './sessions';

export function assertLicenseActive(user: User): void {
  if (!user.isLicenseActive) {
    throw new ApiError(403, 'license_inactive', 'Your license is inactive. Ask your planner.');
  }
}

export function assertPlanner(user: User): void {
  if (!isPlanner(user)) {
    throw new ApiError(403, PLANNER_ONLY.code, 'Only a planner can do this');
  }
}

/** Returns the session of the request's bearer token, whatever the state of its license. */
export async function getBearerSession(context: Context<AppEnv>): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
  const session = token ? await context.var.sessions.findByToken(token) : null;
  if (!session) {
    throw new ApiError(401, 'unauthorized', 'Sign in again');
  }
  return session;
}

async function authenticateRequest(context: Context<AppEnv>): Promise<User> {
  const session = await getBearerSession(context);
  context.set('user', session.user);
  context.set('sessionId', session.id);
  assertLicenseActive(session.user);
  return session.user;
}

/** Admits a bearer token whose user has an active license, and sets `user` and `sessionId`. */
export const requireUser: MiddlewareHandler<AppEnv> = async (context, next) => {
  await authenticateRequest(context);
  await next();
};

/** `requireUser`, for planners only. */
export const requirePlanner: MiddlewareHandler<AppEnv> = async (context, next) => {
  assertPlanner(await authenticateRequest(context));
  await next();
};
