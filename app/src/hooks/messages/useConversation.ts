import {
  addMessages,
  getParticipant,
  mergeConversation,
  type Conversation,
} from '@shiftlark/domain/messages';
import { THREAD_POLL_INTERVAL_MS } from '@shiftlark/domain/notifications';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useIsScreenVisible, useSession } from '@/hooks/common';
import { useChangePoll } from '@/hooks/notifications/useChangePoll';
import { useReadReceipt } from './useReadReceipt';

export function getConversationKey(threadId: string) {
  return ['messages', 'conversation', threadId];
}

/** Keeps an open thread current and marks it read. A refetch requests only the messages after the cached ones. */
export function useConversation(threadId: string) {
  const api = useApi();
  const { user } = useSession();
  const query = useQuery({
    queryKey: getConversationKey(threadId),
    async queryFn({ client, queryKey }) {
      const getCached = () => client.getQueryData<Conversation>(queryKey);
      const latest = await api.getConversation({
        threadId,
        afterSequenceNumber: getCached()?.thread.messageCount,
      });
      return mergeConversation(getCached(), latest);
    },
    staleTime: 0,
  });

  const thread = query.data?.thread;
  const sequenceNumber = thread?.messageCount ?? 0;
  const isUnread =
    thread !== undefined && getParticipant(thread, user.id).unreadCount > 0;
  useReadReceipt([threadId, sequenceNumber], isUnread, () =>
    api.markThreadRead({ threadId, sequenceNumber }),
  );
  useChangePoll(useIsScreenVisible() && THREAD_POLL_INTERVAL_MS);
  return query;
}

/** Prepends the page before the given sequence number to the cached conversation. */
export function useLoadEarlierMessages(threadId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (beforeSequenceNumber: number) =>
      api.getConversation({ threadId, beforeSequenceNumber }),
    onSuccess({ messages }, beforeSequenceNumber) {
      queryClient.setQueryData<Conversation>(
        getConversationKey(threadId),
        (cached) =>
          cached?.messages[0]?.sequenceNumber === beforeSequenceNumber
            ? addMessages(cached, messages)
            : undefined,
      );
    },
  });
}
