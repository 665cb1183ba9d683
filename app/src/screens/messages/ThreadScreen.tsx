import { getErrorText } from '@shiftlark/api';
import { MAX_MESSAGE_LENGTH } from '@shiftlark/domain/messages';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
} from '@/components/common';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { getCurrentTime, useSession } from '@/hooks/common';
import { useConversation } from '@/hooks/messages/useConversation';
import { useSendMessage } from '@/hooks/messages/useOutbox';
import type { ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { threadId } = route.params;
  const { user } = useSession();
  const query = useConversation(threadId);
  const sendMessage = useSendMessage();
  const conversation = query.data;
  const peerName = conversation?.thread.peer.name;

  const footer = conversation?.canSend ? (
    <Composer
      label="Message"
      draftKey={threadId}
      maxLength={MAX_MESSAGE_LENGTH}
      onSend={(body) =>
        sendMessage({
          id: randomUUID(),
          threadId,
          senderId: user.id,
          body,
          sentAt: getCurrentTime(),
        })
      }
    />
  ) : (
    <Notice
      tone="neutral"
      message={getErrorText({
        code: 'recipient_unavailable',
        details: { recipientName: peerName },
      })}
    />
  );

  // Opening a push can change `threadId` in place; the key keeps a draft from moving to the other thread.
  return (
    <Screen
      key={threadId}
      title={peerName ?? 'Conversation'}
      leading={peerName && <Avatar name={peerName} size={36} />}
      footer={conversation && footer}
    >
      <View style={styles.status}>
        {conversation ? (
          <OfflineNotice query={query} />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
      {conversation && <MessageList conversation={conversation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.screen },
});
