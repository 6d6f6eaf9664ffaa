import { cors } from 'hono/cors';

import type { Dependencies } from './dependencies';
import { createErrorHandler } from './http/api-error';
import { logRequests } from './http/request-log';
import { createRouter, type Router } from './http/router';
import { ROUTER_FACTORIES } from './routes';

/** The longest that Chromium caches a preflight response. */
const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

export function createApp(dependencies: Dependencies): Router {
  const { config, logger, sessions } = dependencies;
  const app = createRouter();

  app.use(logRequests(logger));
  if (config.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: config.corsOrigins,
        exposeHeaders: ['Content-Disposition'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }
  app.use(async (context, next) => {
    context.set('sessions', sessions);
    await next();
  });

  for (const createRoutes of ROUTER_FACTORIES) {
    app.route('/', createRoutes(dependencies));
  }

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.notFound((context) => context.json({ code: 'not_found', message: 'No such path' }, 404));
  app.onError(createErrorHandler(logger));
  return app;
}
