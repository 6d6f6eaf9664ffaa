import type { ImportChoices, ImportPreview } from '../../import/jobs/job-state';
import { NEW_PROJECT } from '../../import/merge/match-projects';

/* The field names of the preview page's form, and their conversion to the planner's choices. */

export const PROJECT_FIELD = 'project';
export const PREFER_FILE_FIELD = 'preferFile';
export const FILE_SIDE = 'file';
const CONFLICT_PREFIX = 'conflict:';

export const getTargetField = (projectKey: string): string => `target:${projectKey}`;
export const getFingerprintField = (projectKey: string): string => `fingerprint:${projectKey}`;
export const getConflictField = (conflictId: string): string => CONFLICT_PREFIX + conflictId;

/** A newly chosen target is taken away from any other project of the file that had it. */
function readTargets(
  form: URLSearchParams,
  preview: ImportPreview,
  previous: ImportChoices,
): Record<string, string> {
  let targets = Object.entries(previous.targets ?? {});
  for (const { key, target } of preview.projects) {
    const chosenTarget = form.get(getTargetField(key));
    if (chosenTarget !== null && chosenTarget !== (target?.id ?? NEW_PROJECT)) {
      targets = targets.filter(([, id]) => id === NEW_PROJECT || id !== chosenTarget);
      targets.push([key, chosenTarget]);
    }
  }
  return Object.fromEntries(targets);
}

export function readPreviewForm(
  form: URLSearchParams,
  preview: ImportPreview,
  previous: ImportChoices,
): ImportChoices & { projectKeys: string[] } {
  const projectKeys = preview.projects
    .map(({ key }) => key)
    .filter((key) => form.has(PROJECT_FIELD, key));
  const fileWins = [...form]
    .filter(([name, side]) => name.startsWith(CONFLICT_PREFIX) && side === FILE_SIDE)
    .map(([name]) => name.slice(CONFLICT_PREFIX.length));
  return {
    encoding: previous.encoding,
    projectKeys,
    targets: readTargets(form, preview, previous),
    fileWins: form.has(PREFER_FILE_FIELD) ? 'all' : fileWins,
    // The form's own copies, because another tab may have renewed the stored preview.
    fingerprints: Object.fromEntries(
      projectKeys.map((key) => [key, form.get(getFingerprintField(key)) ?? '']),
    ),
  };
}
