import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_DOCUMENT_TITLE_LENGTH } from '@/domain/media';
import { text } from '@/locales';
import { addDocumentLink, type DocumentLink } from '@/store/mutations/files';
import { listDocuments, listOpenDocumentFiles, type DocumentItem } from '@/store/queries/files';
import { attachFiles } from '@/store/uploads/attach-media';
import { getLocalPath, loadLocalFile, type FileReference } from '@/store/uploads/local-files';

import { FILE_QUERY_KEY } from './use-local-file';
import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast } from './use-toast';

export { validateLinkAddress, validateLinkTitle } from '@/store/mutations/files';

export function useDocuments(activityId: string): UseQueryResult<DocumentItem[]> {
  return useLocalQuery(['documents', activityId], (context) => listDocuments(context, activityId));
}

export function useAddDocumentLink(): UseMutationResult<void, Error, DocumentLink> {
  return useLocalMutation(addDocumentLink);
}

/** Opens the file picker. The result is an error message, or null if the file was added. */
export function useAddDocumentFile(
  activityId: string,
): UseMutationResult<string | null, Error, void> {
  const session = useSession();
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const pickedFile = await services.documents.pickFile();
      if (!pickedFile) {
        return null;
      }
      const { uri, mime, name } = pickedFile;
      const title = name.trim().slice(-MAX_DOCUMENT_TITLE_LENGTH) || text.documents.document;
      const { errorMessages } = await attachFiles(session, services, activityId, [
        { uri, mime, title, kind: 'document', durationSeconds: null },
      ]);
      return errorMessages[0] ?? null;
    },
  });
}

export interface DocumentDownloads {
  missingFiles: FileReference[];
  /** Null unless a download is running. */
  progress: { fileIndex: number; fileCount: number } | null;
  failedCount: number;
  downloadAll(): void;
}

/** Covers the user's open activities and the one with `shownActivityId`. */
export function useDocumentDownloads(shownActivityId: string): DocumentDownloads {
  const session = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [progress, setProgress] = useState<DocumentDownloads['progress']>(null);

  const { data: documentFiles = [] } = useLocalQuery(
    ['openDocuments', shownActivityId],
    (context) => listOpenDocumentFiles(context, shownActivityId),
  );
  const { data: missingFiles = [] } = useQuery({
    queryKey: [FILE_QUERY_KEY, 'missing', documentFiles],
    async queryFn() {
      const uris = await Promise.all(
        documentFiles.map((file) => files.getUri(getLocalPath(session, file))),
      );
      return documentFiles.filter((_, index) => uris[index] === null);
    },
    placeholderData: keepPreviousData,
  });

  const download = useMutation({
    async mutationFn(requestedFiles: FileReference[]) {
      let failedCount = 0;
      for (const [fileIndex, file] of requestedFiles.entries()) {
        setProgress({ fileIndex, fileCount: requestedFiles.length });
        await loadLocalFile(session, files, file).catch(() => (failedCount += 1));
      }
      await queryClient.invalidateQueries({ queryKey: [FILE_QUERY_KEY] });
      return failedCount;
    },
    onSuccess(failedCount) {
      if (failedCount === 0) {
        showToast({ message: text.documents.downloadedAll, icon: 'checkmark-circle' });
      }
    },
  });

  return {
    missingFiles,
    progress: download.isPending ? progress : null,
    failedCount: download.data ?? 0,
    downloadAll: () => download.mutate(missingFiles),
  };
}
