import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import { addDays, DAYS_PER_WEEK } from '../../../../domain/dates';
import { ORGANIZATION_ID } from '../../../../domain/natural-keys';
import { DEFAULT_PERIOD_SETTINGS, getPeriod } from '../../../../domain/timesheets';
import { PLANNER_PATH, requirePlannerCookie } from '../../auth/planner-session';
import type { Queryable } from '../../db/database';
import { findRecord } from '../../db/record-queries';
import type { Dependencies } from '../../dependencies';
import { createPayrollResponse, payrollQuerySchema } from '../../export/payroll/payroll-response';
import { listProjectProgress } from '../../export/progress/progress-queries';
import { createProgressResponse } from '../../export/progress/progress-response';
import { ApiError } from '../../http/api-error';
import { createRouter, type AppEnv, type Router } from '../../http/router';
import { receiveUpload } from '../../import/jobs/receive-upload';
import { createPageErrorHandler } from '../error-page';
import { HomePage, type HomePageProps, type PayrollForm } from './home-page';
import { addImportRoutes } from './import-routes';
import { getJobPath, IMPORTS_PATH, PAYROLL_PATH, PROGRESS_PATH } from './paths';

/** Suggests the previous timesheet period, going by the date in UTC. */
async function createPayrollForm(database: Queryable): Promise<PayrollForm> {
  const organization = await findRecord(database, 'organization', ORGANIZATION_ID);
  const dayLastWeek = addDays(new Date().toISOString().slice(0, 10), -DAYS_PER_WEEK);
  const period = getPeriod(dayLastWeek, organization ?? DEFAULT_PERIOD_SETTINGS);
  return { from: period.periodStart, to: period.periodEnd };
}

/** The planner's web page: schedule import, progress export and payroll export. */
export function createPlannerPageRoutes(dependencies: Dependencies): Router {
  const { database, logger } = dependencies;
  const router = createRouter();
  router.onError(createPageErrorHandler(logger, { href: PLANNER_PATH, label: 'Back to Planner' }));
  router.use(`${PLANNER_PATH}/*`, requirePlannerCookie);

  async function renderHome(
    context: Context<AppEnv>,
    status: ContentfulStatusCode,
    { payroll, uploadError }: Partial<HomePageProps> = {},
  ): Promise<Response> {
    return context.html(
      <HomePage
        userName={context.var.user.name}
        projects={await listProjectProgress(database)}
        payroll={payroll ?? (await createPayrollForm(database))}
        uploadError={uploadError}
      />,
      status,
    );
  }

  router.get(PLANNER_PATH, (context) => renderHome(context, 200));

  router.post(IMPORTS_PATH, async (context) => {
    try {
      const jobId = await receiveUpload(dependencies, context.env.incoming, context.var.user.id);
      return context.redirect(getJobPath(jobId), 303);
    } catch (error) {
      if (error instanceof ApiError) {
        return renderHome(context, error.status, { uploadError: error.message });
      }
      throw error;
    }
  });
  addImportRoutes(router, dependencies);

  router.get(`${PROGRESS_PATH}/:projectId`, (context) => {
    const { data: projectId } = z.uuid().safeParse(context.req.param('projectId'));
    return projectId ? createProgressResponse(database, projectId) : context.notFound();
  });

  router.get(PAYROLL_PATH, (context) => {
    const query = context.req.query();
    const result = payrollQuerySchema.safeParse(query);
    if (!result.success) {
      const { from = '', to = '' } = query;
      return renderHome(context, 400, {
        payroll: { from, to, error: result.error.issues[0]?.message },
      });
    }
    return createPayrollResponse(dependencies, result.data);
  });
  return router;
}
