import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useNativeComponents } from '@/components/native-components';
import { EmptyState, ErrorState, Stack, Text } from '@/components/ui';
import { useLocalFile } from '@/hooks/use-local-file';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';
import { formatFileSize } from '@/utils/format-media';
import { joinDetails } from '@/utils/format-text';

import { formatFileName } from './file-labels';
import { ZoomableImage } from './ZoomableImage';

/** The photo or the video, which it downloads if the phone does not have it. */
export function MediaViewerContent({ item }: { item: MediaItem }): ReactElement {
  const { colors } = useTheme();
  const { VideoPlayer } = useNativeComponents();
  const { uri, hasDownloadFailed, load } = useLocalFile(item, true);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return <EmptyState icon="image-outline" tone="neutral" title={text.media.cannotShow} />;
  }
  if (hasDownloadFailed) {
    return (
      <ErrorState title={text.media.notOnPhone} cause={text.media.downloadFailed} onRetry={load} />
    );
  }
  if (!uri) {
    return (
      <Stack isFlexible style={styles.centered}>
        <ActivityIndicator size="large" color={colors.onSurface} />
        {uri === null && (
          <Text variant="caption">
            {joinDetails(text.media.downloading, formatFileSize(item.sizeBytes))}
          </Text>
        )}
      </Stack>
    );
  }
  return item.kind === 'video' ? (
    <VideoPlayer uri={uri} />
  ) : (
    <ZoomableImage uri={uri} label={formatFileName(item)} onError={() => setIsUnreadable(true)} />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
