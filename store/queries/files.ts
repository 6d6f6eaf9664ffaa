import { and, asc, count, eq, isNotNull, ne, not, or, type SQL } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';
import { getDocumentKind, type DocumentKind } from '@/domain/media';
import { canDeleteAttachment, isPlanner } from '@/domain/permissions';
import type { AttachmentKind } from '@/domain/records';
import { activities, attachments, documents, projects } from '@/store/database/schema/records';
import { uploads, type Upload } from '@/store/database/schema/uploads';
import type { StoreContext } from '@/store/store-context';
import type { FileReference } from '@/store/uploads/local-files';
import { isUploadDelivered } from '@/store/uploads/upload-rows';

import { isAssignedTo, isUserAssigned } from './conditions';

export type { Upload };

/** `local` is a file in the demo, which never uploads. */
export type FileState = Upload['uploadState'] | 'local';

export interface FileItem extends FileReference {
  uploadState: FileState;
  errorMessage: string | null;
  canDelete: boolean;
}

export interface MediaItem extends FileItem {
  kind: AttachmentKind;
  durationSeconds: number | null;
  createdByName: string;
  createdAt: Timestamp;
}

export interface DocumentItem extends FileItem {
  kind: 'document';
  documentKind: DocumentKind;
  url: string;
}

const isUploadWaiting = and(ne(uploads.uploadState, 'done'), not(isUploadDelivered));

function listUploads({ database }: StoreContext, condition: SQL | undefined): Promise<Upload[]> {
  return database.select().from(uploads).where(condition).orderBy(asc(uploads.createdAt));
}

function listUndeliveredUploads(context: StoreContext, activityId: string): Promise<Upload[]> {
  return listUploads(context, and(eq(uploads.activityId, activityId), not(isUploadDelivered)));
}

/** Until its record arrives, a finished upload has no version that a deletion could name. */
function canDeleteUpload(context: StoreContext, upload: Upload): boolean {
  return upload.uploadState !== 'done' && !context.isLicenseInactive;
}

function getRecordState(context: StoreContext): Pick<FileItem, 'uploadState' | 'errorMessage'> {
  return { uploadState: context.isDemo ? 'local' : 'done', errorMessage: null };
}

/** The uploads that the server does not have yet, failed ones included. */
export function listWaitingUploads(context: StoreContext): Promise<Upload[]> {
  return listUploads(context, isUploadWaiting);
}

export async function countWaitingUploads({ database }: StoreContext): Promise<number> {
  const [row] = await database.select({ count: count() }).from(uploads).where(isUploadWaiting);
  return row?.count ?? 0;
}

/** Newest first. */
export async function listMedia(context: StoreContext, activityId: string): Promise<MediaItem[]> {
  const { database, user, isLicenseInactive } = context;
  const isAssigned = await isUserAssigned(context, activityId);
  const records = await database
    .select()
    .from(attachments)
    .where(and(eq(attachments.activityId, activityId), eq(attachments.isDeleted, false)));
  const items: MediaItem[] = records.map((record) => ({
    ...record,
    ...getRecordState(context),
    title: '',
    canDelete: !isLicenseInactive && canDeleteAttachment(user, record, isAssigned),
  }));
  for (const upload of await listUndeliveredUploads(context, activityId)) {
    if (upload.kind !== 'document') {
      const canDelete = canDeleteUpload(context, upload);
      items.push({ ...upload, kind: upload.kind, createdByName: user.name, canDelete });
    }
  }
  return items.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

const TITLE_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** In title order. */
export async function listDocuments(
  context: StoreContext,
  activityId: string,
): Promise<DocumentItem[]> {
  const records = await context.database
    .select()
    .from(documents)
    .where(and(eq(documents.activityId, activityId), eq(documents.isDeleted, false)));
  const items: DocumentItem[] = records.map((record) => ({
    ...record,
    ...getRecordState(context),
    kind: 'document',
    documentKind: getDocumentKind(record),
    sizeBytes: record.sizeBytes ?? 0,
    canDelete: !context.isLicenseInactive && isPlanner(context.user),
  }));
  for (const upload of await listUndeliveredUploads(context, activityId)) {
    if (upload.kind === 'document') {
      const canDelete = canDeleteUpload(context, upload);
      items.push({ ...upload, kind: 'document', documentKind: 'file', url: '', canDelete });
    }
  }
  return items.sort((left, right) => TITLE_COLLATOR.compare(left.title, right.title));
}

/** The stored files of the user's open activities, and of the activity on screen. */
export async function listOpenDocumentFiles(
  { database, user }: StoreContext,
  shownActivityId: string,
): Promise<FileReference[]> {
  const isOpenAndAssigned = and(
    ne(activities.status, 'completed'),
    eq(projects.isArchived, false),
    isAssignedTo(activities.id, user.resourceId),
  );
  const rows = await database
    .select({ document: documents })
    .from(documents)
    .innerJoin(activities, eq(activities.id, documents.activityId))
    .innerJoin(projects, eq(projects.id, activities.projectId))
    .where(
      and(
        eq(documents.isDeleted, false),
        isNotNull(documents.sizeBytes),
        eq(activities.isDeleted, false),
        or(eq(activities.id, shownActivityId), isOpenAndAssigned),
      ),
    )
    .orderBy(asc(activities.plannedStart));
  return rows.map(({ document }) => ({
    ...document,
    kind: 'document',
    sizeBytes: document.sizeBytes ?? 0,
  }));
}
