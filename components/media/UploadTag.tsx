import type { ReactElement } from 'react';

import { Tag, Touchable, type IconName } from '@/components/ui';
import { MIN_TOUCH_SIZE, type Tone } from '@/constants/theme';
import { useUploadActions, useUploadPercent } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { FileItem, FileState } from '@/store/queries/files';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

const APPEARANCE_BY_STATE: Record<FileState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'neutral', icon: 'phone-portrait-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  uploading: { tone: 'accent', icon: 'arrow-up' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'error', icon: 'refresh' },
};

interface UploadTagProps {
  file: Pick<FileItem, 'id' | 'uploadState'>;
  /** Names the file in the retry button's accessible name. */
  name: string;
  detail?: string;
}

/** A failed upload's tag is its retry button, so it must not be inside another control. */
export function UploadTag({ file, name, detail }: UploadTagProps): ReactElement {
  const { uploadState } = file;
  const percent = useUploadPercent(file.id);
  const { retryUploads } = useUploadActions();
  const label =
    uploadState === 'uploading'
      ? text.media.uploading(formatPercent(percent))
      : text.media.status[uploadState];
  const tag = <Tag label={joinDetails(label, detail)} {...APPEARANCE_BY_STATE[uploadState]} />;

  return uploadState === 'failed' ? (
    <Touchable
      aria-label={text.media.retryUpload(name)}
      onPress={() => retryUploads([file.id])}
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
    >
      {tag}
    </Touchable>
  ) : (
    tag
  );
}
