import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { NetworkState } from '@/services/core-services';
import { countWaitingUploads, listWaitingUploads, type Upload } from '@/store/queries/files';
import { uploadProgress } from '@/store/uploads/attempt-upload';
import { allowCellularUploads, retryUploads } from '@/store/uploads/upload-rows';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';
import { useToast } from './use-toast';

export function useWaitingUploads(): UseQueryResult<Upload[]> {
  return useLocalQuery(['waitingUploads'], listWaitingUploads);
}

/** Failed uploads count too: the server has none of these files. */
export function useWaitingUploadCount(): number {
  return useLocalQuery(['waitingUploadCount'], countWaitingUploads).data ?? 0;
}

export function useUploadPercent(uploadId: string): number {
  return useStore(uploadProgress, (state) => (state.uploadId === uploadId ? state.percent : 0));
}

/** Null until the first report. */
export function useNetworkState(): NetworkState | null {
  const { network } = useServices();
  const [state, setState] = useState<NetworkState | null>(null);
  useEffect(() => network.subscribe(setState), [network]);
  return state;
}

export interface UploadActions {
  retryUploads(ids: string[]): void;
  allowCellular(ids: string[]): void;
}

export function useUploadActions(): UploadActions {
  const retryMutation = useLocalMutation(retryUploads);
  const cellularMutation = useLocalMutation(allowCellularUploads);
  const showToast = useToast();
  const onError = (error: Error): void =>
    showToast({ message: formatErrorCause(error), icon: 'alert-circle' });
  return {
    retryUploads: (ids) => retryMutation.mutate(ids, { onError }),
    allowCellular: (ids) => cellularMutation.mutate(ids, { onError }),
  };
}
