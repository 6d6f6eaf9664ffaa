import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';
import type { FileReference } from '@/store/uploads/local-files';
import { formatDateTime } from '@/utils/format-date';
import { formatDuration } from '@/utils/format-media';
import { joinDetails } from '@/utils/format-text';

export const APPEARANCE_BY_KIND: Record<FileReference['kind'], { icon: IconName; tone: Tone }> = {
  image: { icon: 'camera', tone: 'accent' },
  video: { icon: 'videocam', tone: 'info' },
  audio: { icon: 'mic', tone: 'error' },
  document: { icon: 'document-text', tone: 'accent' },
};

export function formatFileName(file: Pick<FileReference, 'kind' | 'title'>): string {
  return file.kind === 'document' ? file.title : text.media.kind[file.kind];
}

/** `Audio note · 0:32` */
export function formatMediaTitle(item: MediaItem): string {
  const duration = item.durationSeconds !== null && formatDuration(item.durationSeconds);
  return joinDetails(formatFileName(item), duration);
}

/** `Maria Ortiz · today 9:14 AM` */
export function formatMediaOrigin(item: MediaItem): string {
  return joinDetails(item.createdByName, formatDateTime(item.createdAt));
}
