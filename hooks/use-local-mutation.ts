import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { StoreContext } from '@/store/store-context';

import { useSession } from './use-session';

/** Runs `mutation` in one transaction, and succeeds once the mounted queries show its result. */
export function useLocalMutation<Input = void, Result = void>(
  mutation: (context: StoreContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => session.runMutation((context) => mutation(context, input)),
  });
}
