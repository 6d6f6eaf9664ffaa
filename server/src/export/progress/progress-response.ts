import type { Queryable } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { selectStoredRecords } from '../../import/merge/stored-records';
import { createDownloadHeaders } from '../download-headers';
import { isP6Format, listProgressUpdates } from './progress-queries';
import { createP6Workbook, createPlainWorkbook } from './progress-workbooks';

/** Downloads a project's progress, in the workbook that suits the format it was imported from. */
export async function createProgressResponse(
  database: Queryable,
  projectId: string,
): Promise<Response> {
  const [stored] = await selectStoredRecords(database, 'project', 'id', [projectId]);
  if (!stored || stored.record.isDeleted) {
    throw new ApiError(404, 'not_found', 'This project is not on the server');
  }
  const { record: project, baseline } = stored;
  const createWorkbook = isP6Format(baseline?.details?.format)
    ? createP6Workbook
    : createPlainWorkbook;
  const workbook = await createWorkbook(project, await listProgressUpdates(database, projectId));
  return new Response(new Uint8Array(workbook), {
    headers: createDownloadHeaders(`progress-${project.code}`, 'xlsx'),
  });
}
