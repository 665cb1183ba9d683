import { getErrorText } from '@shiftlark/api';
import { Column, Notice } from '@/components/common';
import { MessageBubble } from '@/components/messages/MessageBubble';
import type { AssistantChat } from '@/hooks/assistant/useAssistantChat';

/** The question that is being answered, or that failed. A retry sends the same id. */
export function PendingQuestion({ request }: Pick<AssistantChat, 'request'>) {
  if (!request.isPending && !request.isError) return null;
  return (
    <Column>
      <MessageBubble isOwn text={request.variables.question} />
      {request.isError ? (
        <Notice
          tone="danger"
          message={getErrorText(request.error)}
          action={{
            label: 'Ask again',
            onPress: () => request.mutate(request.variables),
          }}
        />
      ) : (
        <MessageBubble isOwn={false} text="Looking that up…" />
      )}
    </Column>
  );
}
