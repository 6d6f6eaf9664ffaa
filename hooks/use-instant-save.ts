import { text } from '@/locales';
import type { StoreContext } from '@/store/store-context';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useSavedFeedback } from './use-saved-feedback';
import { useToast } from './use-toast';

/** With `undoInput`, the toast that confirms the save has an Undo action, which saves that. */
export type InstantSave<Input> = (input: Input, undoInput?: Input) => void;

/** For a control that saves on each change and has no form to show an error in. */
export function useInstantSave<Input>(
  mutation: (context: StoreContext, input: Input) => Promise<void>,
): InstantSave<Input> {
  const { mutateAsync } = useLocalMutation(mutation);
  const showSavedFeedback = useSavedFeedback();
  const showToast = useToast();

  function saveInput(input: Input, undoInput?: Input): void {
    const action = undoInput
      ? { label: text.common.undo, onPress: () => saveInput(undoInput) }
      : undefined;
    mutateAsync(input).then(
      () => showSavedFeedback({ action }),
      (error: Error) => showToast({ message: formatErrorCause(error), icon: 'alert-circle' }),
    );
  }

  return saveInput;
}
