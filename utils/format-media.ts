import { formatNumber } from './format-number';

const BYTES_PER_KILOBYTE = 1024;

/** `0:48` or `12:05` */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** `240 KB` or `3.2 MB` */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${formatNumber(kilobytes)} KB`
    : `${formatNumber(Math.round((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10)} MB`;
}
