import { notifications } from '@mantine/notifications';
import { getErrorText } from '@shiftlark/api';
import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

export function showSuccess(message: string): void {
  notifications.show({ color: 'green', message });
}

export function showError(error: unknown): void {
  notifications.show({
    color: 'red',
    message: getErrorText(error),
    autoClose: 10_000,
  });
}

/** A mutation that refetches `invalidatedKey` after a failure too, since a request that timed out may have been applied. */
export function useAction<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  {
    invalidatedKey,
    successText,
  }: { invalidatedKey?: QueryKey; successText?: string } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess: () => successText && showSuccess(successText),
    async onSettled() {
      if (!invalidatedKey) return;
      // Invalidation does not restart a query's first fetch, whose response may predate the change.
      await queryClient.cancelQueries({ queryKey: invalidatedKey });
      await queryClient.invalidateQueries({ queryKey: invalidatedKey });
    },
  });
}
