import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Project } from '../../../../domain/records';
import { formatCount, formatDate } from '../../import/format-values';
import type { ImportPreview } from '../../import/jobs/job-state';
import type { ImportJob } from '../../import/jobs/job-store';
import { NEW_PROJECT } from '../../import/merge/match-projects';
import type { ProjectPreview } from '../../import/merge/project-preview';
import { ChangeSummary, ConflictList } from './change-summary';
import { FORMAT_LABELS, Notice, PlannerPage, Tag } from './page-parts';
import { getJobPath } from './paths';
import {
  getFingerprintField,
  getTargetField,
  PREFER_FILE_FIELD,
  PROJECT_FIELD,
} from './preview-form';

interface PreviewPageProps {
  userName: string;
  job: ImportJob;
  preview: ImportPreview;
  /** The projects that a file's project can update. */
  storedProjects: Project[];
  error?: string;
}

function ProjectTag({
  target,
  added,
  changed,
  removed,
  conflicts,
  hasStructureChanges,
}: ProjectPreview): JSX.Element {
  if (!target) {
    return <Tag tone="success">New project</Tag>;
  }
  const changeCount = added.count + changed.count + removed.count + conflicts.count;
  if (changeCount > 0) {
    return <Tag tone="info">Update</Tag>;
  }
  return hasStructureChanges ? (
    <Tag tone="info">Project details or WBS only</Tag>
  ) : (
    <Tag tone="neutral">No changes</Tag>
  );
}

function TargetSelect({
  project,
  storedProjects,
}: {
  project: ProjectPreview;
  storedProjects: Project[];
}): JSX.Element {
  return (
    <label class="field">
      Import into
      <select name={getTargetField(project.key)} data-updates-preview>
        <option value={NEW_PROJECT}>A new project</option>
        {storedProjects.map(({ id, code, name }) => (
          <option value={id} selected={id === project.target?.id}>{`${name} (${code})`}</option>
        ))}
      </select>
    </label>
  );
}

function ProjectCard(props: {
  project: ProjectPreview;
  isSelected: boolean;
  storedProjects: Project[];
}): JSX.Element {
  const { project, isSelected, storedProjects } = props;
  const facts = [
    project.code,
    formatCount(project.activityCount, 'activity', 'activities'),
    ...(project.dataDate ? [`data date ${formatDate(project.dataDate)}`] : []),
  ];
  return (
    <section class="card stack project-card">
      <input type="hidden" name={getFingerprintField(project.key)} value={project.fingerprint} />
      <label class="project-heading">
        <input type="checkbox" name={PROJECT_FIELD} value={project.key} checked={isSelected} />
        <span class="project-text">
          <strong>{project.name}</strong> <span class="caption">{facts.join(' · ')}</span>
        </span>
        <ProjectTag {...project} />
      </label>
      <div class="stack project-body">
        {project.isFileOlder && project.target?.dataDate && (
          <Notice>
            This file is older than the last import, whose data date is{' '}
            {formatDate(project.target.dataDate)}. It changes progress only where you choose its
            value.
          </Notice>
        )}
        {storedProjects.length > 0 && (
          <TargetSelect project={project} storedProjects={storedProjects} />
        )}
        <ChangeSummary {...project} />
        {project.conflicts.count > 0 && <ConflictList {...project.conflicts} />}
      </div>
    </section>
  );
}

function WarningCard({ warnings }: { warnings: string[] }): JSX.Element {
  return (
    <section class="card stack tight">
      <h2>
        Skipped or adjusted <Tag tone="warning">{warnings.length}</Tag>
      </h2>
      <ul class="warning-list">
        {warnings.map((warning) => (
          <li>{warning}</li>
        ))}
      </ul>
    </section>
  );
}

export function PreviewPage({
  userName,
  job,
  preview,
  storedProjects,
  error,
}: PreviewPageProps): JSX.Element {
  const { projects, warnings } = preview;
  const conflictCount = projects.reduce((total, project) => total + project.conflicts.count, 0);
  const selectedKeys = job.choices.projectKeys ?? projects.map(({ key }) => key);
  const lead = `${job.fileName} · ${FORMAT_LABELS[preview.format]} · ${formatCount(projects.length, 'project')}`;
  return (
    <PlannerPage title="Preview" lead={lead} userName={userName}>
      {preview.isRenewed && (
        <Notice>
          <strong>Nothing was imported.</strong> The project changed after your last preview, so
          check this one and choose again.
        </Notice>
      )}
      <form class="stack preview-form" method="post" action={getJobPath(job.id, 'apply')}>
        {projects.length > 2 && (
          <label class="option" data-select-all hidden>
            <input type="checkbox" /> All projects
          </label>
        )}
        {projects.map((project) => (
          <ProjectCard
            project={project}
            isSelected={selectedKeys.includes(project.key)}
            storedProjects={storedProjects}
          />
        ))}
        {conflictCount > 1 && (
          <label class="card option">
            <input type="checkbox" name={PREFER_FILE_FIELD} />
            Use the file’s value wherever they disagree
          </label>
        )}
        {warnings.length > 0 && <WarningCard warnings={warnings} />}
        <div class="action-bar">
          <button class="button">Import</button>
          <button class="button secondary" formaction={getJobPath(job.id, 'discard')}>
            Cancel
          </button>
          <button hidden formaction={getJobPath(job.id, 'preview')} data-update-preview />
          {error ? (
            <p class="field-error" role="alert">
              {error}
            </p>
          ) : (
            <p class="caption">Nothing changes until you import.</p>
          )}
        </div>
      </form>
    </PlannerPage>
  );
}
