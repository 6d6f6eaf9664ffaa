import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNativeComponents } from '@/components/native-components';
import { Card, Icon, IconBadge, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLocalFile } from '@/hooks/use-local-file';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';
import { formatDateTime } from '@/utils/format-date';
import { formatDuration, formatFileSize } from '@/utils/format-media';
import { joinDetails } from '@/utils/format-text';

import { formatFileName, formatMediaOrigin, formatMediaTitle } from './file-labels';
import { UploadTag } from './UploadTag';

interface MediaTileProps {
  item: MediaItem;
  shouldDownload: boolean;
  onOpen: () => void;
}

export function MediaTile({ item, shouldDownload, onOpen }: MediaTileProps): ReactElement {
  const { colors } = useTheme();
  const { VideoThumbnail } = useNativeComponents();
  const { uri, isDownloading } = useLocalFile(item, shouldDownload);
  const isVideo = item.kind === 'video';
  const hasDuration = item.durationSeconds !== null && item.uploadState !== 'failed';

  return (
    <Card style={styles.tile}>
      <View>
        <Touchable
          aria-label={joinDetails(formatMediaTitle(item), formatMediaOrigin(item))}
          onPress={onOpen}
          style={[styles.preview, { backgroundColor: colors.divider }]}
        >
          {uri && !isVideo && <Image source={uri} style={StyleSheet.absoluteFill} />}
          {uri && isVideo && <VideoThumbnail uri={uri} />}
          {uri && isVideo && <IconBadge icon="play" tone="neutral" />}
          {isDownloading && <ActivityIndicator color={colors.onSurfaceVariant} />}
          {uri === null && !isDownloading && (
            <View style={styles.placeholder}>
              <Icon name="cloud-download-outline" size={28} color="onSurfaceVariant" />
              <Text variant="caption" align="center">
                {joinDetails(text.media.kind[item.kind], formatFileSize(item.sizeBytes))}
              </Text>
            </View>
          )}
        </Touchable>
        <View style={[styles.tag, item.uploadState !== 'failed' && styles.passiveTag]}>
          <UploadTag
            file={item}
            name={formatFileName(item)}
            detail={hasDuration ? formatDuration(item.durationSeconds ?? 0) : undefined}
          />
        </View>
      </View>
      <View aria-hidden style={styles.caption}>
        <Text variant="captionStrong" numberOfLines={1}>
          {item.createdByName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatDateTime(item.createdAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: 0 },
  preview: {
    aspectRatio: 7 / 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  placeholder: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xl },
  tag: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: 0,
    maxWidth: '92%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  passiveTag: { pointerEvents: 'none' },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
