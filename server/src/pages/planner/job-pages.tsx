import type { JSX } from 'hono/jsx/jsx-runtime';
import { PLANNER_PATH } from '../../auth/planner-session';
import { READING_SHARE } from '../../import/jobs/job-state';
import type { ImportJob } from '../../import/jobs/job-store';
import type { ProjectPreview } from '../../import/merge/project-preview';
import type { EncodingChoice } from '../../import/readers/encodings';
import { ChangeSummary } from './change-summary';
import { IconBadge, PlannerPage, Tag } from './page-parts';
import { getJobPath } from './paths';

interface JobPageProps {
  userName: string;
  job: ImportJob;
}

export function describeStage({ state, progress }: ImportJob): string {
  if ((progress ?? 0) < READING_SHARE) {
    return 'Reading the file…';
  }
  return state.name === 'applying' ? 'Saving the changes…' : 'Comparing with your projects…';
}

export function RunningPage({ userName, job }: JobPageProps): JSX.Element {
  const isApplying = job.state.name === 'applying';
  const refresh = (
    <noscript>
      <meta http-equiv="refresh" content="2" />
    </noscript>
  );
  return (
    <PlannerPage
      title={isApplying ? 'Importing' : 'Preparing the preview'}
      lead={job.fileName}
      userName={userName}
      head={refresh}
    >
      <div class="card progress-block" data-progress-url={getJobPath(job.id, 'progress')}>
        <p role="status">{describeStage(job)}</p>
        <progress aria-label="Progress" value={job.progress ?? 0} />
        <p class="caption">
          {isApplying
            ? 'The import continues if you leave this page. It is saved whole or not at all.'
            : 'Nothing changes until you confirm the preview.'}
        </p>
      </div>
    </PlannerPage>
  );
}

export function EncodingPage({
  userName,
  job,
  choices,
}: JobPageProps & { choices: EncodingChoice[] }): JSX.Element {
  return (
    <PlannerPage
      title="Which one reads correctly?"
      lead={`${job.fileName} does not say which alphabet it uses. Choose the one in which its names look right.`}
      userName={userName}
    >
      <form class="stack" method="post" action={getJobPath(job.id, 'preview')}>
        <fieldset class="card encodings" aria-label="Encoding">
          {choices.map(({ encoding, label, samples }) => (
            <label class="option">
              <input type="radio" name="encoding" value={encoding} required />
              <span>
                <bdi>{samples.join(' · ')}</bdi>{' '}
                <span class="option-value">{`${label} (${encoding})`}</span>
              </span>
            </label>
          ))}
        </fieldset>
        <div class="action-bar">
          <button class="button">Continue</button>
          <button
            class="button secondary"
            formaction={getJobPath(job.id, 'discard')}
            formnovalidate
          >
            Cancel
          </button>
        </div>
      </form>
    </PlannerPage>
  );
}

export function FailedPage(
  props: JobPageProps & { message: string; canRetry: boolean },
): JSX.Element {
  const { userName, job, message, canRetry } = props;
  return (
    <PlannerPage title="Nothing was imported" lead={job.fileName} userName={userName}>
      <form class="card message" method="post" action={getJobPath(job.id, 'discard')}>
        <IconBadge name="alert" tone="error" />
        <p role="alert">{message}</p>
        <div class="actions">
          {canRetry && (
            <button class="button" formaction={getJobPath(job.id, 'preview')}>
              Try again
            </button>
          )}
          <button class={canRetry ? 'button secondary' : 'button'}>Choose another file</button>
        </div>
      </form>
    </PlannerPage>
  );
}

export function AppliedPage({
  userName,
  job,
  projects,
}: JobPageProps & { projects: ProjectPreview[] }): JSX.Element {
  const hasNewProject = projects.some(({ target }) => target === null);
  return (
    <PlannerPage title="Imported" lead={job.fileName} userName={userName}>
      <div class="card message">
        <IconBadge name="check" tone="success" />
        <h2>The schedule is up to date</h2>
        <p class="caption">
          {hasNewProject
            ? 'People see an activity once they are assigned to it. Assign them to the new project in the app’s Planner tab.'
            : 'Phones receive the changes the next time they are online.'}
        </p>
        <a class="button" href={PLANNER_PATH}>
          Done
        </a>
      </div>
      {projects.map((project) => (
        <section class="card stack">
          <div class="project-heading">
            <h2 class="project-text">
              {project.name} <span class="caption">{project.code}</span>
            </h2>
            <Tag tone="success">{project.target ? 'Updated' : 'Created'}</Tag>
          </div>
          <ChangeSummary {...project} />
        </section>
      ))}
    </PlannerPage>
  );
}
