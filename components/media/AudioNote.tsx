import type { ReactElement } from 'react';

import { useNativeComponents } from '@/components/native-components';
import { Card, FieldError, IconButton, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useLocalFile } from '@/hooks/use-local-file';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';
import { formatDuration } from '@/utils/format-media';

import { formatFileName, formatMediaOrigin, formatMediaTitle } from './file-labels';
import type { PlayerControls } from './media-components';
import { UploadTag } from './UploadTag';

interface AudioNoteProps {
  item: MediaItem;
  /** Only the selected note holds a player, so that two never play at once. */
  isSelected: boolean;
  onSelect: () => void;
  onDelete: () => void;
}

function PlaybackPosition({
  item,
  controls,
}: {
  item: MediaItem;
  controls: PlayerControls;
}): ReactElement {
  const { positionSeconds, hasError } = controls;
  const percent = item.durationSeconds ? (positionSeconds / item.durationSeconds) * 100 : 0;
  return hasError ? (
    <FieldError message={text.media.cannotShow} />
  ) : (
    <Row gap="md">
      <ProgressBar percent={percent} style={{ flex: 1 }} />
      <Text variant="caption">{formatDuration(positionSeconds)}</Text>
    </Row>
  );
}

export function AudioNote({ item, isSelected, onSelect, onDelete }: AudioNoteProps): ReactElement {
  const { AudioPlayer } = useNativeComponents();
  const { uri, isDownloading, hasDownloadFailed, load } = useLocalFile(item);
  const name = formatFileName(item);

  function startPlayback(): void {
    onSelect();
    void load();
  }

  function renderCard(controls: PlayerControls | null): ReactElement {
    return (
      <Card style={{ paddingVertical: SPACING.md, gap: SPACING.sm }}>
        <Row gap="md">
          <IconButton
            variant="primary"
            icon={controls?.isPlaying ? 'pause' : 'play'}
            label={controls?.isPlaying ? text.media.pause(name) : text.media.play(name)}
            isDisabled={isDownloading}
            onPress={controls?.togglePlayback ?? startPlayback}
          />
          <Stack gap="xs" isFlexible>
            <Row isWrapping justify="space-between" gap="xs">
              <Text variant="bodyMedium">{formatMediaTitle(item)}</Text>
              <UploadTag file={item} name={name} />
            </Row>
            <Text variant="caption">
              {isDownloading ? text.media.downloading : formatMediaOrigin(item)}
            </Text>
          </Stack>
          {item.canDelete && (
            <IconButton
              icon="trash-outline"
              color="onSurfaceVariant"
              label={text.media.deleteFile(name)}
              onPress={onDelete}
              style={{ marginRight: -SPACING.md, marginLeft: -SPACING.sm }}
            />
          )}
        </Row>
        {controls && <PlaybackPosition item={item} controls={controls} />}
        <FieldError message={hasDownloadFailed ? text.media.downloadFailed : item.errorMessage} />
      </Card>
    );
  }

  return isSelected && uri ? <AudioPlayer uri={uri}>{renderCard}</AudioPlayer> : renderCard(null);
}
