import { getDownloadRoute, validateDuration, validateFileSize } from '@/domain/media';
import { isPlanner, LICENSE_INACTIVE, PLANNER_ONLY } from '@/domain/permissions';
import { assertValid } from '@/domain/rule-violation';
import type { Services } from '@/services';
import { uploads, type Upload } from '@/store/database/schema/uploads';
import { requireEditableActivity } from '@/store/mutations/editable-activity';
import { createPutEdit, saveEdits, type RecordEdit } from '@/store/mutations/record-edits';
import type { Session } from '@/store/session';
import type { StoreContext } from '@/store/store-context';

import { deleteLocalFile, fileImportMutex, getLocalPath } from './local-files';

/** A picked photo, video, recording or document; `uri` is in the cache. */
export interface NewFile extends Pick<Upload, 'kind' | 'mime' | 'durationSeconds'> {
  uri: string;
  title?: string;
}

type ImportedFile = Pick<
  Upload,
  'id' | 'activityId' | 'kind' | 'title' | 'mime' | 'sizeBytes' | 'durationSeconds' | 'localPath'
>;

/** The record that the server would create for an upload. */
function createDemoEdit({ user, now }: StoreContext, file: ImportedFile): RecordEdit {
  const { id, activityId, kind, mime, sizeBytes } = file;
  if (kind === 'document') {
    const url = getDownloadRoute('document', id);
    return createPutEdit('document', id, { activityId, title: file.title, url, mime, sizeBytes });
  }
  return createPutEdit('attachment', id, {
    activityId,
    kind,
    mime,
    sizeBytes,
    durationSeconds: file.durationSeconds,
    remoteUrl: getDownloadRoute('attachment', id),
    createdBy: user.id,
    createdByName: user.name,
    createdAt: now,
  });
}

async function saveImportedFile(context: StoreContext, file: ImportedFile): Promise<void> {
  assertValid(context.isLicenseInactive ? LICENSE_INACTIVE : null);
  assertValid(file.kind === 'document' && !isPlanner(context.user) ? PLANNER_ONLY : null);
  const activity = await requireEditableActivity(context, file.activityId);
  if (context.isDemo) {
    await saveEdits(context, [createDemoEdit(context, file)]);
    return;
  }
  await context.database.insert(uploads).values({
    ...file,
    activityCode: activity.code,
    activityName: activity.name,
    createdAt: context.now,
  });
}

/** Checks the limits, copies the file out of the cache and, outside the demo, queues its upload. */
export async function addFile(
  session: Session,
  { files, crypto }: Pick<Services, 'files' | 'crypto'>,
  activityId: string,
  { uri, kind, mime, durationSeconds, title = '' }: NewFile,
): Promise<void> {
  assertValid(kind === 'document' ? null : validateDuration({ kind, durationSeconds }));
  const sizeBytes = await files.getSizeBytes(uri);
  assertValid(validateFileSize(sizeBytes));

  const reference = { id: crypto.createUuid(), kind, mime, title, sizeBytes };
  const localPath = getLocalPath(session, reference);
  const file = { ...reference, activityId, durationSeconds, localPath };
  await fileImportMutex.runExclusive(async () => {
    try {
      await files.importFile(uri, localPath);
      await session.runMutation((context) => saveImportedFile(context, file));
    } catch (error) {
      await deleteLocalFile(session, files, file.id);
      throw error;
    }
  });
}
