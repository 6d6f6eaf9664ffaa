import { and, eq, lt } from 'drizzle-orm';

import { MILLISECONDS_PER_DAY } from '../../../domain/dates';
import type { FileEntity } from '../../../domain/media';
import { attachments, documents } from '../db/schema/activity-details';
import { storedFiles } from '../db/schema/stored-files';
import { history } from '../db/schema/sync';
import type { Dependencies } from '../dependencies';
import { deleteFile, deleteIncomingFiles } from './file-storage';

/** A database backup younger than this can be restored without missing a file. */
const DELETED_FILE_RETENTION_DAYS = 30;

type FileDependencies = Pick<Dependencies, 'config' | 'database'>;

async function deleteFilesOfDeletedRecords(
  { config, database }: FileDependencies,
  entity: FileEntity,
  deletedBefore: Date,
): Promise<void> {
  const records = entity === 'attachment' ? attachments : documents;
  const files = await database
    .select({ recordId: storedFiles.recordId, fileName: storedFiles.fileName })
    .from(storedFiles)
    .innerJoin(records, eq(records.id, storedFiles.recordId))
    .innerJoin(history, and(eq(history.recordId, records.id), eq(history.id, records.versionId)))
    .where(
      and(
        eq(storedFiles.entity, entity),
        eq(records.isDeleted, true),
        lt(history.serverTime, deletedBefore.toISOString()),
      ),
    );
  for (const { recordId, fileName } of files) {
    await deleteFile(config.mediaDirectory, fileName);
    await database
      .delete(storedFiles)
      .where(and(eq(storedFiles.recordId, recordId), eq(storedFiles.entity, entity)));
  }
}

/** Safe to run in several processes at once. */
export async function deleteUnusedFiles(dependencies: FileDependencies, now: Date): Promise<void> {
  const subtractDays = (dayCount: number) =>
    new Date(now.getTime() - dayCount * MILLISECONDS_PER_DAY);
  const deletedBefore = subtractDays(DELETED_FILE_RETENTION_DAYS);

  await deleteIncomingFiles(dependencies.config.mediaDirectory, subtractDays(1));
  await deleteFilesOfDeletedRecords(dependencies, 'attachment', deletedBefore);
  await deleteFilesOfDeletedRecords(dependencies, 'document', deletedBefore);
}
