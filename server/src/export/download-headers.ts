import { MIME_BY_FORMAT } from '../../../domain/exports';

const MAX_BASE_NAME_LENGTH = 80;

/** `baseName` can be users' text: it is reduced to letters, digits and a few safe marks. */
export function createDownloadHeaders(
  baseName: string,
  format: keyof typeof MIME_BY_FORMAT,
): Record<string, string> {
  const safeCharacters = [...baseName.replace(/[^\p{L}\p{N}._-]+/gu, '-')];
  const fileName = `${safeCharacters.slice(0, MAX_BASE_NAME_LENGTH).join('')}.${format}`;
  const asciiFileName = fileName.replace(/[^\w.-]/gu, '_');
  return {
    'Cache-Control': 'private, no-store',
    'Content-Disposition': `attachment; filename="${asciiFileName}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    'Content-Type': MIME_BY_FORMAT[format],
  };
}
