import { createRoute, z } from '@hono/zod-openapi';
import { MIME_BY_FORMAT } from '../../../../domain/exports';
import { requirePlanner } from '../../auth/middleware';
import type { Dependencies } from '../../dependencies';
import { BEARER_SECURITY, describeErrors } from '../../http/openapi';
import { createRouter, type Router } from '../../http/router';
import { createProgressResponse } from './progress-response';

const exportProgressRoute = createRoute({
  method: 'get',
  path: '/exports/progress/{projectId}',
  summary: 'Download the progress that differs from a project’s last import, as a workbook',
  security: BEARER_SECURITY,
  middleware: [requirePlanner],
  request: { params: z.object({ projectId: z.uuid() }) },
  responses: {
    200: {
      description: 'The workbook that P6 imports, or a plain one for other projects',
      content: { [MIME_BY_FORMAT.xlsx]: { schema: z.string().openapi({ format: 'binary' }) } },
    },
    ...describeErrors(400, 401, 403, 404),
  },
});

export function createProgressExportRoutes({ database }: Dependencies): Router {
  const router = createRouter();
  router.openapi(exportProgressRoute, (context) =>
    createProgressResponse(database, context.req.valid('param').projectId),
  );
  return router;
}
