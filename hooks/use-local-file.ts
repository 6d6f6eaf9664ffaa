import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { text } from '@/locales';
import { deleteFileRecord } from '@/store/mutations/files';
import {
  deleteLocalFile,
  getLocalPath,
  loadLocalFile,
  type FileReference,
} from '@/store/uploads/local-files';

import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast } from './use-toast';

/** Queries whose key starts with this depend on which files the phone has. */
export const FILE_QUERY_KEY = 'file';

export interface LocalFile {
  /** Undefined while it is looked up; null when the phone does not have the file. */
  uri: string | null | undefined;
  isDownloading: boolean;
  hasDownloadFailed: boolean;
  /** Downloads the file if necessary; resolves to its URI, or to null on failure. */
  load(): Promise<string | null>;
}

/** Components that show the same file share one download. */
export function useLocalFile(file: FileReference, shouldDownload = false): LocalFile {
  const session = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const path = getLocalPath(session, file);

  const { data: uri } = useQuery({
    queryKey: [FILE_QUERY_KEY, path],
    queryFn: () => files.getUri(path),
  });
  const download = useQuery({
    queryKey: ['download', path],
    async queryFn() {
      const loadedUri = await loadLocalFile(session, files, file);
      await queryClient.invalidateQueries({ queryKey: [FILE_QUERY_KEY] });
      return loadedUri;
    },
    enabled: shouldDownload && uri === null,
    retry: false,
  });

  return {
    uri,
    isDownloading: !uri && download.isFetching,
    hasDownloadFailed: !uri && !download.isFetching && download.isError,
    async load() {
      const result = await download.refetch({ cancelRefetch: false });
      return result.isSuccess ? result.data : null;
    },
  };
}

/** Returns a function that opens the share sheet for a file, after downloading it if necessary. */
export function useShareFile(file: FileReference): () => Promise<void> {
  const { load } = useLocalFile(file);
  const { documents } = useServices();
  const showToast = useToast();
  return async () => {
    const uri = await load();
    if (!uri) {
      showToast({ message: text.media.downloadFailed, icon: 'cloud-offline-outline' });
      return;
    }
    await documents
      .shareFile(uri, file.mime)
      .catch(() => showToast({ message: text.media.shareFailed, icon: 'alert-circle' }));
  };
}

/** Deletes an attachment, a document or a waiting upload by its id, with the phone's copy. */
export function useDeleteFile(): UseMutationResult<void, Error, string> {
  const session = useSession();
  const { files } = useServices();
  return useMutation({
    async mutationFn(id: string) {
      await session.runMutation((context) => deleteFileRecord(context, id));
      await deleteLocalFile(session, files, id);
    },
  });
}
