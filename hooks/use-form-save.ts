import type { StoreContext } from '@/store/store-context';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useSavedFeedback } from './use-saved-feedback';

export interface FormSave<Input, Result = void> {
  save(input: Input, onSaved: (result: Result) => void): void;
  isSaving: boolean;
  /** Why the last save failed, to show in the form. */
  saveError: string | null;
}

/** `formatMessage` replaces the text of the toast that confirms a save. */
export function useFormSave<Input, Result = void>(
  mutation: (context: StoreContext, input: Input) => Promise<Result>,
  formatMessage?: (result: Result) => string,
): FormSave<Input, Result> {
  const { mutate, isPending, error } = useLocalMutation(mutation);
  const showSavedFeedback = useSavedFeedback();
  return {
    save: (input, onSaved) =>
      mutate(input, {
        onSuccess: (result) => {
          showSavedFeedback({ message: formatMessage?.(result) });
          onSaved(result);
        },
      }),
    isSaving: isPending,
    saveError: error && formatErrorCause(error),
  };
}
