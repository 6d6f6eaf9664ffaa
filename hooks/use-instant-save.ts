import type { StoreContext } from '@/store/store-context';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useSavedFeedback } from './use-saved-feedback';
import { useToast } from './use-toast';

/** For a control that saves on each change and has no form to show an error in. */
export function useInstantSave<Input>(
  mutation: (context: StoreContext, input: Input) => Promise<void>,
): (input: Input) => void {
  const { mutateAsync } = useLocalMutation(mutation);
  const showSavedFeedback = useSavedFeedback();
  const showToast = useToast();
  return (input) => {
    mutateAsync(input).then(
      () => showSavedFeedback(),
      (error: Error) => showToast({ message: formatErrorCause(error), icon: 'alert-circle' }),
    );
  };
}
