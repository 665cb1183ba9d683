import { useQuery } from '@tanstack/react-query';
import { useIsScreenVisible } from '@/hooks/common';
import { invalidateAreas } from '@/services/common';

/**
 * Calls `sendReceipt` once per `receiptKey`, while `isUnread` and the screen is visible.
 * The request is idempotent, so it is a query: a failure is retried on reconnect and by the poll.
 */
export function useReadReceipt(
  receiptKey: unknown[],
  isUnread: boolean,
  sendReceipt: () => Promise<unknown>,
): void {
  useQuery({
    queryKey: ['read-receipt', ...receiptKey],
    async queryFn({ client }) {
      await sendReceipt();
      void invalidateAreas(client, ['messages', 'notifications']);
      return null;
    },
    enabled: useIsScreenVisible() && isUnread,
    staleTime: Infinity,
  });
}
