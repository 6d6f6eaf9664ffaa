import { useCallback } from 'react';

import type { QuickStatus } from '@/domain/activity-filters';
import type { Activity } from '@/domain/records';
import { text } from '@/locales';
import { saveProgress, saveStatus } from '@/store/mutations/progress';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useServices } from './use-services';
import { useToast } from './use-toast';

export type QuickUpdate = (activity: Pick<Activity, 'id' | 'code'>, status: QuickStatus) => void;

/** Returns a stable function that starts or completes an activity and offers to undo it. */
export function useQuickUpdate(): QuickUpdate {
  const { mutateAsync: updateStatus } = useLocalMutation(saveStatus);
  const { mutateAsync: restoreProgress } = useLocalMutation(saveProgress);
  const { haptics } = useServices();
  const showToast = useToast();

  return useCallback(
    ({ id: activityId, code }, status) => {
      const showError = (error: Error): void =>
        showToast({ message: formatErrorCause(error), icon: 'alert-circle' });
      updateStatus({ activityId, status }).then((progress) => {
        haptics.playConfirmation();
        showToast({
          message: text.activities.quickUpdateResults[status](code),
          icon: 'checkmark-circle-outline',
          action: {
            label: text.common.undo,
            onPress: () => void restoreProgress({ activityId, progress }).catch(showError),
          },
        });
      }, showError);
    },
    [updateStatus, restoreProgress, haptics, showToast],
  );
}
