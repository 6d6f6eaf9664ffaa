import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';

import {
  getAttachmentFileName,
  getDownloadRoute,
  sanitizeFileName,
  type FileEntity,
} from '@/domain/media';
import type { AttachmentKind } from '@/domain/records';
import type { FileService } from '@/services/media-services';
import { attachments, documents } from '@/store/database/schema/records';
import { uploads } from '@/store/database/schema/uploads';
import type { Session } from '@/store/session';
import type { StoreContext } from '@/store/store-context';

/** Identifies an attachment's or a document's file, wherever it is at the moment. */
export interface FileReference {
  id: string;
  kind: AttachmentKind | 'document';
  mime: string;
  title: string;
  sizeBytes: number;
}

/** Held from copying a file until its row exists, so that cleanup cannot take it for unused. */
export const fileImportMutex = new Mutex();

export function getFileEntity(file: Pick<FileReference, 'kind'>): FileEntity {
  return file.kind === 'document' ? 'document' : 'attachment';
}

export function getMediaDirectory(session: Session): string {
  return `media/${session.storageKey}`;
}

/** A directory per file lets a document keep its own name in the share sheet. */
function getFileDirectory(session: Session, id: string): string {
  return `${getMediaDirectory(session)}/${sanitizeFileName(id)}`;
}

export function getLocalPath(session: Session, { id, kind, mime, title }: FileReference): string {
  const fileName =
    kind === 'document' ? sanitizeFileName(title) : getAttachmentFileName({ kind, mime });
  return `${getFileDirectory(session, id)}/${fileName}`;
}

export function deleteLocalFile(session: Session, files: FileService, id: string): Promise<void> {
  return files.deleteDirectory(getFileDirectory(session, id));
}

/** Resolves to the file's URI, after downloading it unless the phone has it. */
export async function loadLocalFile(
  session: Session,
  files: FileService,
  file: FileReference,
): Promise<string> {
  const path = getLocalPath(session, file);
  const storedUri = await files.getUri(path);
  if (storedUri) {
    return storedUri;
  }
  if (!session.server) {
    throw new Error(`No file exists at path ${path}`);
  }
  const { serverAddress, token } = session.server.api;
  await files.download(path, {
    url: serverAddress + getDownloadRoute(getFileEntity(file), encodeURIComponent(file.id)),
    headers: { Authorization: `Bearer ${token}` },
  });
  // A captive portal answers with its own page, which must not be kept as the file.
  const uri = await files.getUri(path);
  if (!uri || (await files.getSizeBytes(uri)) !== file.sizeBytes) {
    await deleteLocalFile(session, files, file.id);
    throw new Error(`The download of ${file.id} does not have sizeBytes ${file.sizeBytes}`);
  }
  return uri;
}

async function listUsedFileIds({ database }: StoreContext): Promise<Set<string>> {
  const rows = await database
    .select({ id: uploads.id })
    .from(uploads)
    .union(
      database
        .select({ id: attachments.id })
        .from(attachments)
        .where(eq(attachments.isDeleted, false)),
    )
    .union(
      database.select({ id: documents.id }).from(documents).where(eq(documents.isDeleted, false)),
    );
  return new Set(rows.map((row) => row.id));
}

/** Deletes the copies of records that were deleted or that the user can no longer read. */
export function deleteUnusedFiles(session: Session, files: FileService): Promise<void> {
  return fileImportMutex.runExclusive(async () => {
    const storedIds = await files.listDirectory(getMediaDirectory(session));
    if (storedIds.length === 0) {
      return;
    }
    const usedIds = await session.runQuery(listUsedFileIds);
    for (const id of storedIds.filter((storedId) => !usedIds.has(storedId))) {
      await deleteLocalFile(session, files, id);
    }
  });
}
