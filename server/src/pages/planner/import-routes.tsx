import type { Context } from 'hono';
import { z } from 'zod';
import { PLANNER_PATH } from '../../auth/planner-session';
import { selectAllRecords } from '../../db/record-queries';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { limitBody } from '../../http/body-limit';
import type { AppEnv, Router } from '../../http/router';
import type { ImportChoices } from '../../import/jobs/job-state';
import { deleteJob, findJob, type ImportJob } from '../../import/jobs/job-store';
import { startJob } from '../../import/jobs/start-job';
import { ENCODING_CHOICES } from '../../import/readers/encodings';
import { AppliedPage, describeStage, EncodingPage, FailedPage, RunningPage } from './job-pages';
import { getJobPath } from './paths';
import { readPreviewForm } from './preview-form';
import { PreviewPage } from './preview-page';

const MAX_FORM_BYTES = 4 * 1024 * 1024;
const JOB_ID_PARAMETER = ':jobId';

async function readForm(context: Context<AppEnv>): Promise<URLSearchParams> {
  return new URLSearchParams(await context.req.text());
}

/** The choices for a new preview: after a change of target, a chosen encoding or a failure. */
function readPreviewChoices(form: URLSearchParams, { state, choices }: ImportJob): ImportChoices {
  if (state.name === 'previewed') {
    return readPreviewForm(form, state.preview, choices);
  }
  const chosen = ENCODING_CHOICES.find(({ encoding }) => encoding === form.get('encoding'));
  return { encoding: chosen?.encoding ?? choices.encoding };
}

/** Adds the pages and actions of an uploaded file. Each action redirects to the job's page. */
export function addImportRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  async function loadJob(context: Context<AppEnv>): Promise<ImportJob> {
    const { data: jobId } = z.uuid().safeParse(context.req.param('jobId'));
    const job = jobId ? await findJob(database, jobId) : null;
    if (job?.userId !== context.var.user.id) {
      throw new ApiError(
        404,
        'not_found',
        'This upload was cancelled or has expired. Upload the file again.',
      );
    }
    return job;
  }

  async function renderJob(
    context: Context<AppEnv>,
    job: ImportJob,
    error?: string,
  ): Promise<Response> {
    const props = { userName: context.var.user.name, job };
    const { state } = job;
    switch (state.name) {
      case 'previewing':
      case 'applying':
        return context.html(<RunningPage {...props} />);
      case 'encoding_required':
        return context.html(<EncodingPage {...props} choices={state.choices} />);
      case 'failed':
        return context.html(
          <FailedPage {...props} message={state.message} canRetry={state.canRetry} />,
        );
      case 'applied':
        return context.html(<AppliedPage {...props} projects={state.projects} />);
      case 'previewed': {
        const storedProjects = (await selectAllRecords(database, 'project'))
          .filter((project) => !project.isDeleted)
          .sort((first, second) => first.name.localeCompare(second.name));
        return context.html(
          <PreviewPage
            {...props}
            preview={state.preview}
            storedProjects={storedProjects}
            error={error}
          />,
          error ? 422 : 200,
        );
      }
    }
  }

  router.get(getJobPath(JOB_ID_PARAMETER), async (context) =>
    renderJob(context, await loadJob(context)),
  );

  router.get(getJobPath(JOB_ID_PARAMETER, 'progress'), async (context) => {
    const job = await loadJob(context);
    return context.json({ progress: job.progress, stage: describeStage(job) });
  });

  router.post(
    getJobPath(JOB_ID_PARAMETER, 'preview'),
    limitBody(MAX_FORM_BYTES),
    async (context) => {
      const job = await loadJob(context);
      await startJob(
        dependencies,
        job.id,
        'previewing',
        readPreviewChoices(await readForm(context), job),
      );
      return context.redirect(getJobPath(job.id), 303);
    },
  );

  router.post(getJobPath(JOB_ID_PARAMETER, 'apply'), limitBody(MAX_FORM_BYTES), async (context) => {
    const job = await loadJob(context);
    if (job.state.name === 'previewed') {
      const choices = readPreviewForm(await readForm(context), job.state.preview, job.choices);
      if (choices.projectKeys.length === 0) {
        return renderJob(context, { ...job, choices }, 'Select at least one project.');
      }
      await startJob(dependencies, job.id, 'applying', choices);
    }
    return context.redirect(getJobPath(job.id), 303);
  });

  router.post(getJobPath(JOB_ID_PARAMETER, 'discard'), async (context) => {
    const job = await loadJob(context);
    // An import that another tab has started can no longer be cancelled.
    if (job.state.name === 'applying' || job.state.name === 'applied') {
      return context.redirect(getJobPath(job.id), 303);
    }
    await deleteJob(dependencies, job.id);
    return context.redirect(PLANNER_PATH, 303);
  });
}
