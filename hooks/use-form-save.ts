import type { StoreContext } from '@/store/store-context';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useSavedFeedback } from './use-saved-feedback';

export interface FormSave<Input> {
  save(input: Input, onSaved: () => void): void;
  isSaving: boolean;
  /** Why the last save failed, to show in the form. */
  saveError: string | null;
}

export function useFormSave<Input>(
  mutation: (context: StoreContext, input: Input) => Promise<void>,
): FormSave<Input> {
  const { mutate, isPending, error } = useLocalMutation(mutation);
  const showSavedFeedback = useSavedFeedback();
  return {
    save: (input, onSaved) =>
      mutate(input, {
        onSuccess: () => {
          showSavedFeedback();
          onSaved();
        },
      }),
    isSaving: isPending,
    saveError: error && formatErrorCause(error),
  };
}
