import { formatCount } from '@shiftlark/domain/common';
import { getParticipant } from '@shiftlark/domain/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { Avatar, Notice, QueryList } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useFailedMessages } from '@/hooks/messages/useOutbox';
import { useThreads } from '@/hooks/messages/useThreads';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { InboxCard } from './InboxCard';

export const ThreadList = memo(function ThreadList() {
  const { user } = useSession();
  const query = useThreads();
  const failedMessages = useFailedMessages();
  const failedThreadId = failedMessages[0]?.threadId;

  return (
    <QueryList
      query={query}
      items={query.data}
      gap={spacing.sm}
      header={
        failedThreadId && (
          <Notice
            tone="warning"
            message={`${formatCount(failedMessages.length, 'message')} didn’t send.`}
            action={{
              label: 'Open',
              onPress: () => openScreen('Thread', { threadId: failedThreadId }),
            }}
          />
        )
      }
      empty={{
        icon: MessageCircle,
        title: 'No messages yet',
        message: `Start a private conversation with ${user.role === 'manager' ? 'anyone in your team' : 'your manager'}.`,
        action: {
          label: 'Write a message',
          onPress: () => openScreen('NewThread'),
        },
      }}
      initialRowCount={8}
      renderItem={(thread) => {
        const { unreadCount } = getParticipant(thread, user.id);
        return (
          <InboxCard
            leading={<Avatar name={thread.peer.name} />}
            title={thread.peer.name}
            preview={`${thread.lastSenderId === user.id ? 'You: ' : ''}${thread.lastPreview}`}
            at={thread.lastAt}
            isUnread={unreadCount > 0}
            unreadCount={unreadCount}
            onPress={() => openScreen('Thread', { threadId: thread.id })}
          />
        );
      }}
    />
  );
});
