import { hasErrorCode } from '@shiftlark/api';
import {
  addMessages,
  type Conversation,
  type Message,
} from '@shiftlark/domain/messages';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useSession, useStore } from '@/hooks/common';
import { showError } from '@/services/common';
import {
  enqueueMessage,
  outboxStore,
  removeOutboxEntry,
  restoreOutbox,
  type OutboxEntry,
  type OutgoingMessage,
} from '@/services/messages/outbox';
import { getConversationKey } from './useConversation';

export function useRestoreOutbox(): void {
  const userId = useSession().user.id;
  useEffect(() => void restoreOutbox(userId), [userId]);
}

export function useFailedMessages(): OutboxEntry[] {
  return useStore(outboxStore).filter(({ status }) => status === 'failed');
}

/** Returns the thread's outbox entries, and removes any that `storedMessages` shows were delivered despite a lost response. */
export function useUnconfirmedMessages(
  threadId: string,
  storedMessages: Message[],
): OutboxEntry[] {
  const entries = useStore(outboxStore).filter(
    (entry) => entry.threadId === threadId,
  );
  const isStored = (entry: OutboxEntry) =>
    storedMessages.some(({ id }) => id === entry.id);
  const confirmedId = entries.find(isStored)?.id;
  useEffect(() => {
    if (confirmedId) removeOutboxEntry(confirmedId);
  }, [confirmedId]);
  return entries.filter((entry) => !isStored(entry));
}

/** Returns a function that sends a new message or retries a failed one. */
export function useSendMessage() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function sendRequest({ id, threadId, body }: OutgoingMessage) {
    const message = await api.sendMessage({ id, threadId, body });
    queryClient.setQueryData<Conversation>(
      getConversationKey(threadId),
      (cached) => cached && addMessages(cached, [message]),
    );
    void queryClient.invalidateQueries({ queryKey: ['messages'] });
  }

  return (message: OutgoingMessage) =>
    void enqueueMessage(message, () => sendRequest(message)).catch(
      (error: unknown) => {
        // The bubble already shows a connection failure; a refusal also needs its reason.
        if (!hasErrorCode(error, 'network_unreachable', 'timeout'))
          showError(error);
      },
    );
}
