import { eq } from 'drizzle-orm';

import { encodeSpaces, isWebLink } from '@/domain/media';
import { canDeleteAttachment, isPlanner, PLANNER_ONLY } from '@/domain/permissions';
import { assertValid, type RuleViolation } from '@/domain/rule-violation';
import { text } from '@/locales';
import { attachments, documents } from '@/store/database/schema/records';
import { isUserAssigned } from '@/store/queries/conditions';
import type { StoreContext } from '@/store/store-context';
import { deleteUploads } from '@/store/uploads/upload-rows';

import { requireEditableActivity } from './editable-activity';
import { createDeleteEdit, createPutEdit, saveEdits } from './record-edits';

const LINK_MIME = 'text/html';

export interface DocumentLink {
  activityId: string;
  title: string;
  url: string;
}

export function validateLinkTitle(title: string): RuleViolation | null {
  return title.trim() ? null : { code: 'title_required', message: text.documents.titleRequired };
}

export function validateLinkAddress(url: string): RuleViolation | null {
  return isWebLink(encodeSpaces(url))
    ? null
    : { code: 'invalid_link', message: text.documents.invalidAddress };
}

export async function addDocumentLink(context: StoreContext, link: DocumentLink): Promise<void> {
  assertValid(isPlanner(context.user) ? null : PLANNER_ONLY);
  assertValid(validateLinkTitle(link.title) ?? validateLinkAddress(link.url));
  await requireEditableActivity(context, link.activityId);
  await saveEdits(context, [
    createPutEdit('document', context.createId(), {
      activityId: link.activityId,
      title: link.title.trim(),
      url: encodeSpaces(link.url),
      mime: LINK_MIME,
      sizeBytes: null,
    }),
  ]);
}

/** Deletes the attachment, document or waiting upload that has `id`. */
export async function deleteFileRecord(context: StoreContext, id: string): Promise<void> {
  const { database, user } = context;
  const [attachment] = await database.select().from(attachments).where(eq(attachments.id, id));
  const [document] = await database.select().from(documents).where(eq(documents.id, id));
  if (attachment) {
    const isAssigned = await isUserAssigned(context, attachment.activityId);
    const notAuthor = { code: 'not_author', message: text.media.notAuthor };
    assertValid(canDeleteAttachment(user, attachment, isAssigned) ? null : notAuthor);
    await saveEdits(context, [createDeleteEdit('attachment', id)]);
  } else if (document) {
    assertValid(isPlanner(user) ? null : PLANNER_ONLY);
    await saveEdits(context, [createDeleteEdit('document', id)]);
  }
  await deleteUploads(context, [id]);
}
