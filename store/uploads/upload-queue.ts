import type { Services } from '@/services';
import type { NetworkState, Unsubscribe } from '@/services/core-services';
import type { Upload } from '@/store/database/schema/uploads';
import type { Session } from '@/store/session';
import type { StoreTask } from '@/store/store-context';
import { createCoalescedTask } from '@/utils/coalesced-task';

import { attemptUpload, isServerUnavailable, type UploadAttempt } from './attempt-upload';
import {
  deleteUploads,
  listDeliveredUploadIds,
  listSendableUploads,
  resetInterruptedUploads,
  updateUploads,
} from './upload-rows';

export interface UploadQueueOptions {
  shouldUploadOnCellular: boolean;
  /** Receives a database or file system error. The next trigger runs the queue again. */
  onError(error: unknown): void;
}

/** Sends one file at a time, oldest first, whenever the network and the server allow it. */
export function startUploadQueue(
  session: Session,
  services: Pick<Services, 'files' | 'network' | 'appState'>,
  options: UploadQueueOptions,
): Unsubscribe {
  const { server } = session;
  if (!server) {
    return () => undefined;
  }
  let network: NetworkState = { isConnected: false, isWifi: false };
  let activeAttempt: UploadAttempt | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const isNetworkAllowed = (upload: Upload): boolean =>
    network.isConnected &&
    (network.isWifi || options.shouldUploadOnCellular || upload.isCellularAllowed);

  async function saveChange(mutation: StoreTask<void>): Promise<void> {
    // After a stop, the database is closed or belongs to the queue that replaced this one.
    if (!isStopped) {
      await session.runMutation(mutation, 'background');
    }
  }

  function cancelAttempt(): void {
    if (activeAttempt) {
      activeAttempt.isCancelled = true;
      activeAttempt.controller.abort();
    }
  }

  async function cancelAttemptIfDeleted(): Promise<void> {
    const attempt = activeAttempt;
    if (attempt) {
      const uploads = await session.runQuery(listSendableUploads);
      if (attempt === activeAttempt && !uploads.some(({ id }) => id === attempt.upload.id)) {
        cancelAttempt();
      }
    }
  }

  async function takeNextUpload(): Promise<Upload | undefined> {
    const deliveredIds = await session.runQuery(listDeliveredUploadIds);
    if (deliveredIds.length > 0) {
      await saveChange((context) => deleteUploads(context, deliveredIds));
    }
    const uploads = (await session.runQuery(listSendableUploads)).filter(isNetworkAllowed);
    const now = Date.now();
    const upload = uploads.find(({ nextAttemptAt }) => nextAttemptAt <= now);
    clearTimeout(retryTimer);
    if (!upload && uploads.length > 0 && !isStopped) {
      const nextAttemptAt = Math.min(
        ...uploads.map((waitingUpload) => waitingUpload.nextAttemptAt),
      );
      retryTimer = setTimeout(requestRun, nextAttemptAt - now);
    }
    return upload;
  }

  // Each saved change notifies the session's listeners, which requests the next run.
  const runQueue = createCoalescedTask(async () => {
    const upload = isStopped ? undefined : await takeNextUpload();
    if (!upload || isStopped || isServerUnavailable(server.engine.status.getState())) {
      return;
    }
    const attempt = { upload, controller: new AbortController(), isCancelled: false };
    activeAttempt = attempt;
    try {
      await saveChange((context) =>
        updateUploads(context, [upload.id], { uploadState: 'uploading' }),
      );
      const values = await attemptUpload(server, services.files, attempt);
      await saveChange((context) => updateUploads(context, [upload.id], values));
    } finally {
      activeAttempt = null;
    }
  });

  function reportError(error: unknown): void {
    if (!isStopped) {
      options.onError(error);
    }
  }

  function requestRun(): void {
    runQueue().catch(reportError);
  }

  saveChange(resetInterruptedUploads).catch(reportError);
  const subscriptions = [
    session.subscribeToChanges((source) => {
      if (source === 'edit') {
        cancelAttemptIfDeleted().catch(reportError);
      }
      requestRun();
    }),
    server.engine.status.subscribe((status, previousStatus) => {
      if (status.failure !== previousStatus.failure) {
        requestRun();
      }
    }),
    services.appState.subscribeToForeground(requestRun),
    services.network.subscribe((state) => {
      network = state;
      if (activeAttempt && !isNetworkAllowed(activeAttempt.upload)) {
        cancelAttempt();
      }
      requestRun();
    }),
  ];

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    cancelAttempt();
  };
}
