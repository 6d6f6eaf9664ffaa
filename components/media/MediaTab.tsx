import { useState, type ReactElement } from 'react';

import { EmptyState, QueryBoundary, Stack } from '@/components/ui';
import { useMedia } from '@/hooks/use-media';
import { useWaitingUploads } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';

import { AudioNote } from './AudioNote';
import { CaptureActions } from './CaptureActions';
import { DeleteFileSheet } from './DeleteFileSheet';
import { MediaGrid } from './MediaGrid';
import { MediaViewer } from './MediaViewer';
import { UploadBanner } from './UploadBanner';

function MediaList({ items }: { items: MediaItem[] }): ReactElement {
  // The photo or video in the viewer, or the audio note in the player.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const visualItems = items.filter((item) => item.kind !== 'audio');
  const viewedItem = visualItems.find((item) => item.id === selectedId);
  const itemToDelete = items.find((item) => item.id === idToDelete);

  return (
    <>
      {visualItems.length > 0 && <MediaGrid items={visualItems} onOpen={setSelectedId} />}
      {items
        .filter((item) => item.kind === 'audio')
        .map((item) => (
          <AudioNote
            key={item.id}
            item={item}
            isSelected={item.id === selectedId}
            onSelect={() => setSelectedId(item.id)}
            onDelete={() => setIdToDelete(item.id)}
          />
        ))}
      {viewedItem && (
        <MediaViewer
          item={viewedItem}
          items={visualItems}
          onShow={setSelectedId}
          onClose={() => setSelectedId(null)}
        />
      )}
      {itemToDelete && <DeleteFileSheet file={itemToDelete} onClose={() => setIdToDelete(null)} />}
    </>
  );
}

interface MediaTabProps {
  activityId: string;
  isEditable: boolean;
}

export function MediaTab({ activityId, isEditable }: MediaTabProps): ReactElement {
  const query = useMedia(activityId);
  const uploads = (useWaitingUploads().data ?? []).filter(
    (upload) => upload.activityId === activityId && upload.kind !== 'document',
  );
  return (
    <Stack>
      {isEditable && <CaptureActions activityId={activityId} />}
      <UploadBanner uploads={uploads} />
      <QueryBoundary query={query}>
        {(items) =>
          items.length > 0 ? (
            <MediaList items={items} />
          ) : (
            <EmptyState
              icon="images-outline"
              title={text.media.emptyTitle}
              message={isEditable ? text.media.emptyMessage : undefined}
            />
          )
        }
      </QueryBoundary>
    </Stack>
  );
}
