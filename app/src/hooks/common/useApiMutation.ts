import type { Area } from '@shiftlark/domain/common';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showError, showSnackbar } from '@/services/common/feedback';
import { invalidateAreas } from '@/services/common/query-cache';

interface ApiMutationOptions<Input, Result> {
  mutationFn: (input: Input) => Promise<Result>;
  /** Refetched with Home after success or failure, since a refusal often means that cached data is stale. */
  areas: readonly Area[];
  successText?: string | ((result: Result, input: Input) => string);
  /** Runs before the refetch, such as to write `result` to the cache. */
  onSuccess?: (result: Result, input: Input) => unknown;
}

/** `mutate` reports a failure in a snackbar. `mutateAsync` rejects instead, for forms that show it inline. */
export function useApiMutation<Input = void, Result = unknown>({
  mutationFn,
  areas,
  successText,
  onSuccess,
}: ApiMutationOptions<Input, Result>) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // TanStack Query's second argument would be read as an API method's call options.
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess(result, input) {
      if (successText)
        showSnackbar(
          typeof successText === 'string'
            ? successText
            : successText(result, input),
        );
      return onSuccess?.(result, input);
    },
    onSettled: () => void invalidateAreas(queryClient, areas),
  });
  return {
    ...mutation,
    mutate: (
      input: Input,
      callbacks?: { onSuccess?: (result: Result) => void },
    ) => void mutation.mutateAsync(input, callbacks).catch(showError),
  };
}
