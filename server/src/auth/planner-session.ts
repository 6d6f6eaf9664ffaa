import type { Context, MiddlewareHandler } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { csrf } from 'hono/csrf';

import { isPlanner } from '../../../domain/permissions';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createRouter, type AppEnv, type Router } from '../http/router';
import { createPageErrorHandler } from '../pages/error-page';
import { setPageHeaders } from '../pages/page-headers';
import { signInErrors } from '../pages/sign-in-pages';
import { addEmailSignIn } from './email-sign-in';
import { assertLicenseActive } from './middleware';
import { BROWSER_SESSION_SECONDS, type Session } from './sessions';

export const PLANNER_PATH = '/planner';
export const PLANNER_SIGN_IN_PATH = '/planner/sign-in';
export const PLANNER_SIGN_OUT_PATH = '/planner/sign-out';
const COOKIE_NAME = 'workface_session';

async function findCookieSession(context: Context<AppEnv>): Promise<Session | null> {
  const token = getCookie(context, COOKIE_NAME);
  return token ? context.var.sessions.findByToken(token) : null;
}

/** Admits the cookie of a licensed planner and sets `user`. Redirects anyone else to sign-in. */
export const requirePlannerCookie: MiddlewareHandler<AppEnv> = async (context, next) => {
  const session = await findCookieSession(context);
  if (!session || !isPlanner(session.user) || !session.user.isLicenseActive) {
    return context.redirect(PLANNER_SIGN_IN_PATH, 303);
  }
  context.set('user', session.user);
  context.set('sessionId', session.id);
  await next();
};

/**
 * Serves sign-in and sign-out for the planner's web page. It also applies the page headers and the
 * CSRF check to every path under /planner, so it must be mounted before those paths' routers.
 */
export function createPlannerSessionRoutes(dependencies: Dependencies): Router {
  const { config, logger, sessions } = dependencies;
  const router = createRouter();

  router.onError(
    createPageErrorHandler(logger, { href: PLANNER_SIGN_IN_PATH, label: 'Back to sign-in' }),
  );
  router.use(`${PLANNER_PATH}/*`, setPageHeaders(), csrf({ origin: config.publicUrl }));

  addEmailSignIn(router, dependencies, {
    path: PLANNER_SIGN_IN_PATH,
    introduction: 'Planners import schedules and export progress here. We will e-mail you a code.',
    async completeSignIn(context, user) {
      assertLicenseActive(user);
      if (!isPlanner(user)) {
        throw new ApiError(403, 'planner_only', signInErrors.plannerOnly);
      }
      const token = await sessions.createToken(user.id, BROWSER_SESSION_SECONDS);
      setCookie(context, COOKIE_NAME, token, {
        path: PLANNER_PATH,
        httpOnly: true,
        sameSite: 'Lax',
        secure: config.publicUrl.startsWith('https:'),
      });
      return context.redirect(PLANNER_PATH, 303);
    },
  });

  router.post(PLANNER_SIGN_OUT_PATH, async (context) => {
    const session = await findCookieSession(context);
    if (session) {
      await sessions.deleteSession(session.id);
    }
    deleteCookie(context, COOKIE_NAME, { path: PLANNER_PATH });
    return context.redirect(PLANNER_SIGN_IN_PATH, 303);
  });
  return router;
}
