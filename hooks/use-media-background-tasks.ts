import { useCallback, useEffect } from 'react';

import { text } from '@/locales';
import { startReminderTriggers } from '@/store/reminders/reminder-scheduler';
import { attachInterruptedCapture } from '@/store/uploads/attach-media';
import { deleteUnusedFiles } from '@/store/uploads/local-files';
import { startUploadQueue } from '@/store/uploads/upload-queue';

import { useServices } from './use-services';
import { useSession } from './use-session';
import { useSettings } from './use-settings';
import { useToast } from './use-toast';

/** Runs the upload queue and reminder reconciliation. Mount it once for each session. */
export function useMediaBackgroundTasks(): void {
  const session = useSession();
  const services = useServices();
  const { shouldUploadOnCellular } = useSettings();
  const showToast = useToast();
  const onError = useCallback(
    () => showToast({ message: text.media.storageFailed, icon: 'alert-circle' }),
    [showToast],
  );

  useEffect(
    () => startUploadQueue(session, services, { shouldUploadOnCellular, onError }),
    [session, services, shouldUploadOnCellular, onError],
  );

  useEffect(() => startReminderTriggers(session, services, onError), [session, services, onError]);

  useEffect(() => {
    async function runStartupTasks(): Promise<void> {
      const result = await attachInterruptedCapture(session, services);
      const [errorMessage] = result?.errorMessages ?? [];
      if (errorMessage) {
        showToast({ message: errorMessage, icon: 'alert-circle' });
      } else if (result && result.attachedCount > 0) {
        showToast({ message: text.media.captureRecovered, icon: 'camera' });
      }
      await deleteUnusedFiles(session, services.files);
    }
    runStartupTasks().catch(onError);
  }, [session, services, showToast, onError]);
}
