import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { APPEARANCE_BY_KIND } from '@/components/media/file-labels';
import { UploadTag } from '@/components/media/UploadTag';
import { Icon, IconBadge, ListRow, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { encodeSpaces } from '@/domain/media';
import { useLocalFile, useShareFile } from '@/hooks/use-local-file';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { text } from '@/locales';
import type { DocumentItem } from '@/store/queries/files';
import { formatFileSize } from '@/utils/format-media';
import { joinDetails } from '@/utils/format-text';

interface DocumentRowProps {
  item: DocumentItem;
  deleteButton: ReactNode;
}

/** Drops the scheme, any credentials and the path, so that the user sees the real destination. */
function formatHost(url: string): string {
  return url.trim().replace(/^\w+:\/\/(?:[^/\\?#]*@)?([^/\\?#]*).*$/, '$1');
}

function LinkRow({ item, deleteButton }: DocumentRowProps): ReactElement {
  const { documents } = useServices();
  const showToast = useToast();
  return (
    <ListRow
      leading={<IconBadge icon="link" tone="info" />}
      title={item.title}
      subtitle={formatHost(item.url)}
      trailing={!deleteButton && <Icon name="open-outline" color="onSurfaceVariant" />}
      trailingControl={deleteButton}
      onPress={() =>
        documents
          .openWebPage(encodeSpaces(item.url))
          .catch(() => showToast({ message: text.documents.linkFailed, icon: 'alert-circle' }))
      }
    />
  );
}

function FileRow({ item, deleteButton }: DocumentRowProps): ReactElement {
  const { colors } = useTheme();
  const { uri, isDownloading } = useLocalFile(item);
  const shareFile = useShareFile(item);
  const isOnServer = item.uploadState === 'done';
  const isLocal = item.uploadState === 'local';
  const { availableOffline, notDownloaded } = text.documents;

  const availabilityIcon = uri ? (
    <Icon name="checkmark-circle" color="success" />
  ) : (
    <Icon name="cloud-download-outline" color="onSurfaceVariant" />
  );
  const indicator = isDownloading ? (
    <ActivityIndicator color={colors.onSurfaceVariant} />
  ) : (
    availabilityIcon
  );
  return (
    <>
      <ListRow
        leading={<IconBadge {...APPEARANCE_BY_KIND.document} />}
        title={item.title}
        subtitle={joinDetails(
          formatFileSize(item.sizeBytes),
          isOnServer && uri !== undefined && (uri ? availableOffline : notDownloaded),
          isLocal && text.media.status.local,
          item.errorMessage,
        )}
        trailing={isOnServer && uri !== undefined && indicator}
        trailingControl={deleteButton}
        onPress={shareFile}
      />
      {!isOnServer && !isLocal && (
        <Row style={styles.uploadState}>
          <UploadTag file={item} name={item.title} />
        </Row>
      )}
    </>
  );
}

export function DocumentRow(props: DocumentRowProps): ReactElement {
  const { item, deleteButton } = props;
  switch (item.documentKind) {
    case 'file':
      return <FileRow {...props} />;
    case 'link':
      return <LinkRow {...props} />;
    case 'unreachable':
      return (
        <ListRow
          leading={<IconBadge icon="desktop-outline" tone="neutral" />}
          title={item.title}
          subtitle={`${text.documents.unreachable}\n${item.url}`.trim()}
          trailingControl={deleteButton}
        />
      );
  }
}

const styles = StyleSheet.create({
  // Lines up with the title, which follows a 40 pt badge.
  uploadState: { paddingLeft: 40 + SPACING.md, paddingBottom: SPACING.md },
});
