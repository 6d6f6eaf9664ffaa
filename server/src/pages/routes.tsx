import { createRequire } from 'node:module';
import { serveStatic } from '@hono/node-server/serve-static';

import { PLANNER_PATH } from '../auth/planner-session';
import type { Dependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';
import { PUBLIC_DIRECTORY } from '../paths';
import { NarrowPage } from './layout';
import { setPageHeaders } from './page-headers';

const FONT_WEIGHTS = ['300Light', '400Regular', '500Medium', '600SemiBold'];
const FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

function resolveFontPath(weight: string): string {
  const { resolve } = createRequire(import.meta.url);
  return resolve(`@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`);
}

/** Serves public/ and the font under /assets, and the page that the server's own address opens. */
export function createPageRoutes({ config }: Dependencies): Router {
  const router = createRouter();

  router.use('/assets/fonts/*', async (context, next) => {
    await next();
    if (context.res.ok) {
      context.header('Cache-Control', `max-age=${FONT_MAX_AGE_SECONDS}`);
    }
  });
  for (const weight of FONT_WEIGHTS) {
    router.get(`/assets/fonts/${weight}.ttf`, serveStatic({ path: resolveFontPath(weight) }));
  }
  router.get(
    '/assets/*',
    serveStatic({
      root: PUBLIC_DIRECTORY,
      rewriteRequestPath: (path) => path.slice('/assets'.length),
    }),
  );

  router.get('/', setPageHeaders(), (context) =>
    context.html(
      <NarrowPage title="Workface" lead="Open the Workface app and enter this server address.">
        <p class="card server-address">{config.publicUrl}</p>
        <a class="button secondary" href={PLANNER_PATH}>
          Open the planner’s page
        </a>
      </NarrowPage>,
    ),
  );
  return router;
}
