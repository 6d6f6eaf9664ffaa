import { useEffect, useRef } from 'react';

import type { StoreContext } from '@/store/store-context';
import { formatErrorCause } from '@/utils/format-text';

import { useLocalMutation } from './use-local-mutation';
import { useSavedFeedback } from './use-saved-feedback';
import { useToast } from './use-toast';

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
  const { mutateAsync, isPending, error } = useLocalMutation(mutation);
  const showSavedFeedback = useSavedFeedback();
  const showToast = useToast();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** The user can leave during a save, and then no form shows `saveError`. */
  function reportErrorIfUnmounted(saveError: Error): void {
    if (!isMounted.current) {
      showToast({ message: formatErrorCause(saveError), icon: 'alert-circle' });
    }
  }

  return {
    save(input, onSaved) {
      mutateAsync(input, { onSuccess: (result) => onSaved(result) }).then(
        (result) => showSavedFeedback({ message: formatMessage?.(result) }),
        reportErrorIfUnmounted,
      );
    },
    isSaving: isPending,
    saveError: error && formatErrorCause(error),
  };
}
