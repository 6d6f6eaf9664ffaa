import { useCallback } from 'react';

import { saveStar } from '@/store/mutations/stars';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Returns a stable function, which a memoized list row can take as a prop. */
export function useSaveStar(): (activityId: string, isStarred: boolean) => void {
  const { mutate } = useLocalMutation(saveStar);
  const { haptics } = useServices();
  const showToast = useToast();
  return useCallback(
    (activityId, isStarred) =>
      mutate(
        { activityId, isStarred },
        {
          onSuccess: () => haptics.playConfirmation(),
          onError: (error) => showToast({ message: formatErrorCause(error), icon: 'alert-circle' }),
        },
      ),
    [mutate, haptics, showToast],
  );
}
