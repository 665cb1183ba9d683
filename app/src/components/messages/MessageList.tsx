import type { Conversation, Message } from '@shiftlark/domain/messages';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '@/components/common';
import { useLoadEarlierMessages } from '@/hooks/messages/useConversation';
import { useUnconfirmedMessages } from '@/hooks/messages/useOutbox';
import { showError } from '@/services/common';
import type { OutboxEntry } from '@/services/messages/outbox';
import { spacing } from '@/theme';
import { DaySeparator } from './DaySeparator';
import { MessageRow } from './MessageRow';

/** A new message scrolls into view only while the list is within 80 px of its end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({
  conversation: { thread, messages },
}: {
  conversation: Conversation;
}) {
  const listRef = useRef<FlatList<Message | OutboxEntry>>(null);
  const unconfirmedMessages = useUnconfirmedMessages(thread.id, messages);
  const earlierPage = useLoadEarlierMessages(thread.id);
  const firstSequenceNumber = messages[0]?.sequenceNumber ?? 1;
  const hasEarlierMessages = firstSequenceNumber > 1;
  const rows = [...messages, ...unconfirmedMessages].reverse();

  const outgoingId = unconfirmedMessages.at(-1)?.id;
  useEffect(() => {
    if (outgoingId)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [outgoingId]);

  function loadEarlierMessages() {
    if (hasEarlierMessages && !earlierPage.isPending)
      earlierPage.mutate(firstSequenceNumber, { onError: showError });
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Lock}
        title="Start the conversation"
        message={`Only you and ${thread.peer.name} can read these messages.`}
      />
    );
  }
  return (
    <FlatList
      inverted
      ref={listRef}
      data={rows}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <DaySeparator at={item.sentAt} previousAt={rows[index + 1]?.sentAt} />
          <MessageRow
            message={item}
            peerName={thread.peer.name}
            isLatest={index === 0}
          />
        </View>
      )}
      onEndReached={earlierPage.isError ? undefined : loadEarlierMessages}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        hasEarlierMessages ? (
          <Button
            variant="text"
            size="small"
            label="Load earlier messages"
            isLoading={earlierPage.isPending}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
