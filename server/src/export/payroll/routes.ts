import { createRoute, z } from '@hono/zod-openapi';

import { MIME_BY_FORMAT } from '../../../../domain/exports';
import { requirePlanner } from '../../auth/middleware';
import type { Dependencies } from '../../dependencies';
import { BEARER_SECURITY, describeErrors } from '../../http/openapi';
import { createRouter, type Router } from '../../http/router';
import { createPayrollResponse, payrollQuerySchema } from './payroll-response';

const FILE_CONTENT = { schema: z.string().openapi({ format: 'binary' }) };

const exportPayrollRoute = createRoute({
  method: 'get',
  path: '/exports/payroll',
  summary: 'Download the approved hours of a date range',
  security: BEARER_SECURITY,
  middleware: [requirePlanner],
  request: { query: payrollQuerySchema },
  responses: {
    200: {
      description: 'One row for each person, activity and day; both `from` and `to` are included',
      content: { [MIME_BY_FORMAT.csv]: FILE_CONTENT, [MIME_BY_FORMAT.xlsx]: FILE_CONTENT },
    },
    ...describeErrors(400, 401, 403, 422),
  },
});

export function createPayrollRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  router.openapi(exportPayrollRoute, (context) =>
    createPayrollResponse(dependencies, context.req.valid('query')),
  );
  return router;
}
