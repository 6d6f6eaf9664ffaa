import { useState, type ReactElement } from 'react';

import { DeleteFileSheet } from '@/components/media/DeleteFileSheet';
import { UploadBanner } from '@/components/media/UploadBanner';
import { EmptyState, IconButton, ListCard, QueryBoundary, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { isPlanner } from '@/domain/permissions';
import { useDocuments } from '@/hooks/use-documents';
import { useProfile } from '@/hooks/use-profile';
import { useWaitingUploads } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { DocumentItem } from '@/store/queries/files';

import { AddDocumentActions } from './AddDocumentActions';
import { DocumentRow } from './DocumentRow';
import { DownloadAllCard } from './DownloadAllCard';

function DocumentList({ items }: { items: DocumentItem[] }): ReactElement {
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const itemToDelete = items.find((item) => item.id === idToDelete);
  return (
    <>
      <ListCard>
        {items.map((item) => (
          <DocumentRow
            key={item.id}
            item={item}
            deleteButton={
              item.canDelete && (
                <IconButton
                  icon="trash-outline"
                  color="onSurfaceVariant"
                  label={text.documents.deleteDocument(item.title)}
                  onPress={() => setIdToDelete(item.id)}
                  style={{ marginRight: -SPACING.md }}
                />
              )
            }
          />
        ))}
      </ListCard>
      {itemToDelete && <DeleteFileSheet file={itemToDelete} onClose={() => setIdToDelete(null)} />}
    </>
  );
}

export function DocumentsTab({ activityId }: { activityId: string }): ReactElement {
  const { user, isDemo, isLicenseInactive } = useProfile();
  const query = useDocuments(activityId);
  const uploads = (useWaitingUploads().data ?? []).filter(
    (upload) => upload.activityId === activityId && upload.kind === 'document',
  );
  const canAdd = isPlanner(user) && !isLicenseInactive;
  const { emptyTitle, emptyMessage, emptyPlannerMessage } = text.documents;

  return (
    <Stack>
      {canAdd && <AddDocumentActions activityId={activityId} />}
      <UploadBanner uploads={uploads} />
      <QueryBoundary query={query}>
        {(items) =>
          items.length > 0 ? (
            <DocumentList items={items} />
          ) : (
            <EmptyState
              icon="documents-outline"
              title={emptyTitle}
              message={canAdd ? emptyPlannerMessage : emptyMessage}
            />
          )
        }
      </QueryBoundary>
      {!isDemo && !isLicenseInactive && <DownloadAllCard activityId={activityId} />}
    </Stack>
  );
}
