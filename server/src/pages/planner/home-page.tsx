import type { JSX } from 'hono/jsx/jsx-runtime';
import { MAX_SCHEDULE_BYTES } from '../../../../domain/limits';
import { isP6Format, type ProjectProgress } from '../../export/progress/progress-queries';
import { formatCount, formatDate } from '../../import/format-values';
import { FILE_TOO_LARGE_MESSAGE, MAX_SCHEDULE_MEGABYTES } from '../../import/schedule-limits';
import { Figures, FORMAT_LABELS, Icon, IconBadge, PlannerPage, Tag } from './page-parts';
import { IMPORTS_PATH, PAYROLL_PATH, PROGRESS_PATH } from './paths';

export interface PayrollForm {
  from: string;
  to: string;
  error?: string;
}

export interface HomePageProps {
  userName: string;
  projects: ProjectProgress[];
  payroll: PayrollForm;
  uploadError?: string;
}

function ImportCard({ error }: { error: string | undefined }): JSX.Element {
  return (
    <form
      class="card stack"
      method="post"
      action={IMPORTS_PATH}
      enctype="multipart/form-data"
      data-upload
    >
      <div>
        <h2>Import a schedule</h2>
        <p class="caption">You preview the changes first. Field progress is kept.</p>
      </div>
      <label class="drop-zone">
        <IconBadge name="upload" tone="accent" />
        <span>Drop a file here, or choose one</span>
        <span class="caption">
          Primavera P6 XER or XML, or Microsoft Project XML, up to {MAX_SCHEDULE_MEGABYTES} MB
        </span>
        <input
          type="file"
          name="file"
          aria-label="Schedule file"
          required
          data-max-bytes={MAX_SCHEDULE_BYTES}
          data-too-large-message={FILE_TOO_LARGE_MESSAGE}
        />
      </label>
      <div class="progress-block" data-upload-status hidden>
        <p role="status" />
        <progress aria-label="Upload" value="0" />
      </div>
      <p class="field-error" role="alert" data-upload-error hidden={!error}>
        {error}
      </p>
      <button class="button">Preview import</button>
    </form>
  );
}

function PayrollCard({ from, to, error }: PayrollForm): JSX.Element {
  const invalid = error ? 'true' : undefined;
  return (
    <form class="card stack payroll" method="get" action={PAYROLL_PATH}>
      <div>
        <h2>Payroll</h2>
        <p class="caption">Approved hours by person, day and activity.</p>
      </div>
      <label class="field">
        First day
        <input type="date" name="from" value={from} required aria-invalid={invalid} />
      </label>
      <label class="field">
        Last day
        <input type="date" name="to" value={to} required aria-invalid={invalid} />
      </label>
      {error && (
        <p class="field-error" role="alert">
          {error}
        </p>
      )}
      <div class="actions">
        <button
          class="button secondary small"
          name="format"
          value="xlsx"
          aria-label="Download payroll as Excel"
        >
          <Icon name="download" /> Excel
        </button>
        <button
          class="button secondary small"
          name="format"
          value="csv"
          aria-label="Download payroll as CSV"
        >
          <Icon name="download" /> CSV
        </button>
      </div>
    </form>
  );
}

function ProjectRow({
  project,
  format,
  activityCount,
  updateCount,
  appActivityCount,
}: ProjectProgress): JSX.Element {
  const isP6 = isP6Format(format);
  const rowCount = updateCount + (isP6 ? 0 : appActivityCount);
  const facts = [
    project.code,
    formatCount(activityCount, 'activity', 'activities'),
    ...(project.dataDate ? [`data date ${formatDate(project.dataDate)}`] : []),
    format ? FORMAT_LABELS[format] : 'made in the app',
  ];
  return (
    <li class="card project-row">
      <div class="project-text">
        <h3>{project.name}</h3>
        <p class="caption">{facts.join(' · ')}</p>
        {isP6 && appActivityCount > 0 && (
          <p class="caption">
            The workbook leaves out {formatCount(appActivityCount, 'activity', 'activities')} made
            in the app.
          </p>
        )}
      </div>
      {project.isArchived && <Tag tone="neutral">Archived</Tag>}
      {updateCount > 0 && <Tag tone="accent">{formatCount(updateCount, 'update')}</Tag>}
      {rowCount === 0 ? (
        <Tag tone="neutral">Nothing to send</Tag>
      ) : (
        <a
          class="button secondary small"
          href={`${PROGRESS_PATH}/${project.id}`}
          aria-label={`Download workbook for ${project.code}`}
        >
          <Icon name="download" /> {isP6 ? 'P6 workbook' : 'Workbook'}
        </a>
      )}
    </li>
  );
}

function ProjectList({ projects }: { projects: ProjectProgress[] }): JSX.Element {
  if (projects.length === 0) {
    return (
      <div class="card message">
        <IconBadge name="schedule" tone="info" />
        <h3>No projects yet</h3>
        <p class="caption">Import a schedule above. Progress from the field then collects here.</p>
      </div>
    );
  }
  return (
    <ul class="stack tight">
      {projects.map((project) => (
        <ProjectRow {...project} />
      ))}
    </ul>
  );
}

export function HomePage({ userName, projects, payroll, uploadError }: HomePageProps): JSX.Element {
  const sumCounts = (field: 'activityCount' | 'updateCount'): number =>
    projects.reduce((total, project) => total + project[field], 0);
  const [activityCount, updateCount] = [sumCounts('activityCount'), sumCounts('updateCount')];
  return (
    <PlannerPage title="Planner" userName={userName} isWide>
      <Figures
        figures={[
          { value: projects.length, label: projects.length === 1 ? 'project' : 'projects' },
          { value: activityCount, label: activityCount === 1 ? 'activity' : 'activities' },
          {
            value: updateCount,
            label: updateCount === 1 ? 'update to send' : 'updates to send',
            tone: 'accent',
          },
        ]}
      />
      <div class="columns">
        <ImportCard error={uploadError} />
        <PayrollCard {...payroll} />
      </div>
      <section class="stack tight">
        <div>
          <h2>Send progress back</h2>
          <p class="caption">
            A workbook holds the activities whose progress differs from the last import. Load it
            into your schedule, reschedule, and import the result here.
          </p>
        </div>
        <ProjectList projects={projects} />
      </section>
    </PlannerPage>
  );
}
