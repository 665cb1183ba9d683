import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Column } from '@/components/common';
import { DaySeparator } from '@/components/messages/DaySeparator';
import { MessageBubble } from '@/components/messages/MessageBubble';
import type { AssistantChat } from '@/hooks/assistant/useAssistantChat';
import { spacing } from '@/theme';
import { AnswerBubble } from './AnswerBubble';
import { PendingQuestion } from './PendingQuestion';

export function ExchangeList({ history, request, askQuestion }: AssistantChat) {
  const listRef = useRef<FlatList<AssistantQuery>>(null);
  const queries = history.data ?? [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request.status]);

  return (
    <FlatList
      inverted
      ref={listRef}
      data={queries}
      initialNumToRender={3}
      renderItem={({ item, index }) => (
        <View testID="exchange" style={styles.exchange}>
          <DaySeparator
            at={item.askedAt}
            previousAt={queries[index + 1]?.askedAt}
          />
          <Column>
            <MessageBubble isOwn text={item.question} />
            <AnswerBubble query={item} onAsk={askQuestion} />
          </Column>
        </View>
      )}
      ListHeaderComponent={<PendingQuestion request={request} />}
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="text"
            size="small"
            label="Load earlier questions"
            isLoading={history.isFetchingNextPage}
            onPress={() => history.fetchNextPage()}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  exchange: { paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
