import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatQuantity } from '../../import/format-values';
import type { ActivityLabel } from '../../import/merge/import-plan';
import type {
  ConflictPreview,
  PartialList,
  ProjectPreview,
} from '../../import/merge/project-preview';
import { Figures } from './page-parts';
import { FILE_SIDE, getConflictField } from './preview-form';

function ActivityName({ code, name, wbsName }: ActivityLabel): JSX.Element {
  return (
    <>
      <strong>{name}</strong> <span class="caption">{`${code} · ${wbsName}`}</span>
    </>
  );
}

function ActivityList({
  title,
  list,
}: {
  title: string;
  list: PartialList<ActivityLabel>;
}): JSX.Element | null {
  if (list.count === 0) {
    return null;
  }
  const unlistedCount = list.count - list.items.length;
  return (
    <details>
      <summary>{title}</summary>
      <ul class="activity-list">
        {list.items.map((activity) => (
          <li>
            <ActivityName {...activity} />
          </li>
        ))}
        {unlistedCount > 0 && <li class="caption">and {formatQuantity(unlistedCount)} more</li>}
      </ul>
    </details>
  );
}

/** The counts of an import's changes to one project, with the activities behind them. */
export function ChangeSummary({ added, changed, removed }: ProjectPreview): JSX.Element {
  return (
    <>
      <Figures
        figures={[
          { value: added.count, label: 'added', tone: 'success' },
          { value: changed.count, label: 'changed', tone: 'accent' },
          { value: removed.count, label: 'removed', tone: 'error' },
        ]}
      />
      <div class="activity-lists">
        <ActivityList title="Added activities" list={added} />
        <ActivityList title="Changed activities" list={changed} />
        <ActivityList
          title="Removed activities (hidden until a file has them again)"
          list={removed}
        />
      </div>
    </>
  );
}

function ConflictChoice({
  id,
  activity,
  label,
  appValue,
  fileValue,
}: ConflictPreview): JSX.Element {
  const name = getConflictField(id);
  return (
    <fieldset class="conflict">
      <legend>
        {activity && <ActivityName {...activity} />}
        <span class="conflict-label">{label}</span>
      </legend>
      <label class="option">
        <input type="radio" name={name} value="field" checked />
        <span>
          Keep the app’s <span class="option-value">{appValue}</span>
        </span>
      </label>
      <label class="option">
        <input type="radio" name={name} value={FILE_SIDE} />
        <span>
          Use the file’s <span class="option-value">{fileValue}</span>
        </span>
      </label>
    </fieldset>
  );
}

export function ConflictList({ count, items }: PartialList<ConflictPreview>): JSX.Element {
  return (
    <div class="conflicts stack">
      <h3>
        The app and the file disagree <span class="tag warning">{formatQuantity(count)}</span>
      </h3>
      {items.map((conflict) => (
        <ConflictChoice {...conflict} />
      ))}
      {count > items.length && (
        <p class="caption">
          {formatQuantity(count - items.length)} more keep the app’s value, unless you use the
          file’s for all below.
        </p>
      )}
    </div>
  );
}
