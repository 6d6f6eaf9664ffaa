import { MAX_FILE_BYTES, MAX_VIDEO_SECONDS } from './limits';
import type { Attachment, AttachmentKind, Document } from './records';
import type { RuleViolation } from './rule-violation';

export const GENERIC_MIME = 'application/octet-stream';
export const MAX_DOCUMENT_TITLE_LENGTH = 255;

export const FILE_TOO_LARGE: RuleViolation = {
  code: 'file_too_large',
  message: `Files can be at most ${MAX_FILE_BYTES / 1024 / 1024} MB`,
};

const FILE_EMPTY: RuleViolation = { code: 'file_empty', message: 'This file is empty' };

const VIDEO_TOO_LONG: RuleViolation = {
  code: 'video_too_long',
  message: `Videos can be at most ${MAX_VIDEO_SECONDS / 60} minutes long`,
};

export function validateFileSize(sizeBytes: number): RuleViolation | null {
  if (sizeBytes === 0) {
    return FILE_EMPTY;
  }
  return sizeBytes > MAX_FILE_BYTES ? FILE_TOO_LARGE : null;
}

/** Rounds to whole seconds, because a recording stopped at the limit ends a few frames past it. */
export function validateDuration(
  media: Pick<Attachment, 'kind' | 'durationSeconds'>,
): RuleViolation | null {
  const isTooLong = Math.round(media.durationSeconds ?? 0) > MAX_VIDEO_SECONDS;
  return media.kind === 'video' && isTooLong ? VIDEO_TOO_LONG : null;
}

const EXTENSION_BY_MIME = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['image/avif', 'avif'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
  ['video/3gpp', '3gp'],
  ['audio/mp4', 'm4a'],
  ['audio/mpeg', 'mp3'],
  ['audio/wav', 'wav'],
  ['audio/webm', 'webm'],
]);

export const DEFAULT_MIME_BY_KIND: Record<AttachmentKind, string> = {
  image: 'image/jpeg',
  video: 'video/mp4',
  audio: 'audio/mp4',
};

/** False for every type that can carry a script, such as SVG and HTML. */
export function isPassiveMediaMime(mime: string): boolean {
  return EXTENSION_BY_MIME.has(mime);
}

/** iOS players choose their decoder by the file's extension. */
export function getAttachmentFileName(attachment: Pick<Attachment, 'kind' | 'mime'>): string {
  return `${attachment.kind}.${EXTENSION_BY_MIME.get(attachment.mime) ?? 'bin'}`;
}

/** 60 characters of up to 4 bytes each fit the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

/** One path segment. A long name loses its start, so that its extension survives. */
export function sanitizeFileName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '_')];
  const fileName = characters.slice(-MAX_FILE_NAME_LENGTH).join('');
  return fileName.replace(/^[. ]+/, '') || 'file';
}

export function isWebLink(url: string): boolean {
  return /^https?:\/\/[^\s/\\]\S*$/i.test(url);
}

/** `unreachable` is an imported location, such as a network drive, that a phone cannot open. */
export type DocumentKind = 'file' | 'link' | 'unreachable';

export function getDocumentKind(document: Pick<Document, 'url' | 'sizeBytes'>): DocumentKind {
  if (document.sizeBytes !== null) {
    return 'file';
  }
  return isWebLink(encodeSpaces(document.url)) ? 'link' : 'unreachable';
}

/** Imported links to document libraries often contain unescaped spaces. */
export function encodeSpaces(url: string): string {
  return url.trim().replace(/ /g, '%20');
}

export type FileEntity = 'attachment' | 'document';

export function getUploadRoute(entity: FileEntity): string {
  return `/${entity}s`;
}

/** Devices build this path from the id, so that a record's text never decides where the token goes. */
export function getDownloadRoute(entity: FileEntity, id: string): string {
  return `${getUploadRoute(entity)}/${id}/file`;
}
