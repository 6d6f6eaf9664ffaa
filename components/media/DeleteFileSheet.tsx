import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useDeleteFile } from '@/hooks/use-local-file';
import { text } from '@/locales';
import type { FileItem } from '@/store/queries/files';
import { formatErrorCause } from '@/utils/format-text';

interface DeleteFileSheetProps {
  file: Pick<FileItem, 'id' | 'kind' | 'title' | 'uploadState'>;
  onClose: () => void;
}

/** Mount it to open it. */
export function DeleteFileSheet({ file, onClose }: DeleteFileSheetProps): ReactElement {
  const deletion = useDeleteFile();
  const { deleteMessage, deleteOnlyCopyMessage } = text.media;
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={
        file.kind === 'document'
          ? text.documents.deleteTitle(file.title)
          : text.media.deleteTitle(text.media.kind[file.kind])
      }
      message={file.uploadState === 'done' ? deleteMessage : deleteOnlyCopyMessage}
      confirmLabel={text.common.delete}
      isLoading={deletion.isPending}
      error={deletion.error && formatErrorCause(deletion.error)}
      onConfirm={() => deletion.mutate(file.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
