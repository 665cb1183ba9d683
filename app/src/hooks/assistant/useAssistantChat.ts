import type {
  AssistantQuery,
  AssistantQuestion,
} from '@shiftlark/domain/assistant-chat';
import type { Page } from '@shiftlark/domain/common';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { useApi, usePagedQuery } from '../common';

const HISTORY_KEY = ['assistant', 'history'] as const;

export type AskQuestion = (input: Omit<AssistantQuestion, 'id'>) => void;

/** `history.data` is newest first. `request` is the latest question sent. */
export function useAssistantChat() {
  const api = useApi();
  const queryClient = useQueryClient();
  const history = usePagedQuery({
    queryKey: HISTORY_KEY,
    fetchPage: (cursor) => api.listAssistantQueries({ cursor }),
  });
  const request = useMutation({
    mutationKey: HISTORY_KEY,
    mutationFn: (input: AssistantQuestion) => api.askAssistant(input),
    async onSuccess(query) {
      AccessibilityInfo.announceForAccessibility(query.answer);
      // A fetch that started before the answer was stored would overwrite it.
      await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
      const updatedHistory = queryClient.setQueryData<
        InfiniteData<Page<AssistantQuery>>
      >(
        HISTORY_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page, index) => ({
              ...page,
              items: [
                ...(index === 0 ? [query] : []),
                ...page.items.filter(({ id }) => id !== query.id),
              ],
            })),
          },
      );
      if (!updatedHistory) await history.refetch();
    },
  });
  const askQuestion: AskQuestion = (input) => {
    if (queryClient.isMutating({ mutationKey: HISTORY_KEY }) === 0)
      request.mutate({ ...input, id: randomUUID() });
  };
  return { history, request, askQuestion };
}

export type AssistantChat = ReturnType<typeof useAssistantChat>;
