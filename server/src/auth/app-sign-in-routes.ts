import type { Context } from 'hono';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createRouter, type AppEnv, type Router } from '../http/router';
import { createPageErrorHandler } from '../pages/error-page';
import { setPageHeaders } from '../pages/page-headers';
import { signInErrors } from '../pages/sign-in-pages';
import { createAuthorizationCode } from './authorization-codes';
import { addEmailSignIn } from './email-sign-in';

const SIGN_IN_PATH = '/auth/sign-in';

const authorizationQuerySchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(512),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
});

/** The pages that the app opens in an auth session. They end in a redirect with a one-time code. */
export function createAppSignInRoutes(dependencies: Dependencies): Router {
  const { config, database, logger } = dependencies;
  const router = createRouter();

  function parseQuery(context: Context<AppEnv>): z.infer<typeof authorizationQuerySchema> {
    const { data: query } = authorizationQuerySchema.safeParse(context.req.query());
    if (!query || !config.authRedirectUris.includes(query.redirect_uri)) {
      throw new ApiError(400, 'invalid_request', signInErrors.invalidLink);
    }
    return query;
  }

  router.onError(createPageErrorHandler(logger));
  router.use(`${SIGN_IN_PATH}/*`, setPageHeaders(config.authRedirectUris), (context, next) => {
    parseQuery(context);
    return next();
  });

  addEmailSignIn(router, dependencies, {
    path: SIGN_IN_PATH,
    introduction: 'Enter the address that your planner invited. We will e-mail you a code.',
    async completeSignIn(context, user) {
      const query = parseQuery(context);
      const code = await createAuthorizationCode(database, user.id, query.code_challenge);
      const redirectUrl = new URL(query.redirect_uri);
      redirectUrl.searchParams.set('code', code);
      redirectUrl.searchParams.set('state', query.state);
      return context.redirect(redirectUrl, 303);
    },
  });
  return router;
}
