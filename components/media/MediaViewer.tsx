import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FieldError, IconButton, Row, Screen, Stack, Text } from '@/components/ui';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { ToastHost } from '@/components/ui/Toast';
import { SPACING } from '@/constants/theme';
import { useShareFile } from '@/hooks/use-local-file';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';

import { DeleteFileSheet } from './DeleteFileSheet';
import { formatFileName, formatMediaOrigin, formatMediaTitle } from './file-labels';
import { MediaViewerContent } from './MediaViewerContent';
import { UploadTag } from './UploadTag';

interface MediaViewerProps {
  item: MediaItem;
  /** The photos and videos to page through, `item` among them. */
  items: MediaItem[];
  onShow: (id: string) => void;
  onClose: () => void;
}

function ViewerFooter({ item, items, onShow }: Omit<MediaViewerProps, 'onClose'>): ReactElement {
  const index = items.indexOf(item);
  const renderPageButton = (step: -1 | 1): ReactElement => {
    const adjacentItem = items[index + step];
    return (
      <IconButton
        variant="secondary"
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={step < 0 ? text.media.previous : text.media.next}
        isDisabled={!adjacentItem}
        onPress={() => adjacentItem && onShow(adjacentItem.id)}
      />
    );
  };
  return (
    <>
      <FieldError message={item.errorMessage} />
      <Row justify="space-between">
        {renderPageButton(-1)}
        <Row isFlexible isWrapping justify="center">
          <Text variant="caption">{text.media.position(index, items.length)}</Text>
          <UploadTag file={item} name={formatFileName(item)} />
        </Row>
        {renderPageButton(1)}
      </Row>
    </>
  );
}

/** Full screen and always dark. Mount it to open it. */
export function MediaViewer({ onClose, ...pagerProps }: MediaViewerProps): ReactElement {
  const { item } = pagerProps;
  const shareFile = useShareFile(item);
  const [isDeleting, setIsDeleting] = useState(false);

  const header = (
    <Row gap="xs" style={{ paddingVertical: SPACING.sm, marginHorizontal: -SPACING.sm }}>
      <IconButton icon="close" label={text.common.close} onPress={onClose} />
      <Stack gap="none" isFlexible>
        <Text role="heading" variant="cardTitle">
          {formatMediaTitle(item)}
        </Text>
        <Text variant="caption">{formatMediaOrigin(item)}</Text>
      </Stack>
      <IconButton icon="share-outline" label={text.media.share} onPress={shareFile} />
      {item.canDelete && (
        <IconButton
          icon="trash-outline"
          label={text.media.deleteFile(formatFileName(item))}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Row>
  );

  return (
    <ModalLayer onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is its own root view, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ColorSchemeContext value="dark">
          <Screen isScrollable={false} header={header} footer={<ViewerFooter {...pagerProps} />}>
            <MediaViewerContent key={item.id} item={item} />
          </Screen>
          <ToastHost edge="bottom" />
          {isDeleting && <DeleteFileSheet file={item} onClose={() => setIsDeleting(false)} />}
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}
