import { MAX_QUESTION_LENGTH } from '@shiftlark/domain/assistant-chat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { ExchangeList } from '@/components/assistant/ExchangeList';
import { SuggestionChips } from '@/components/assistant/SuggestionChips';
import {
  EmptyState,
  IconTile,
  isAccessError,
  OfflineNotice,
  QueryView,
  Row,
  Screen,
  ScrollBody,
} from '@/components/common';
import { Composer } from '@/components/messages/Composer';
import { useAssistantChat } from '@/hooks/assistant/useAssistantChat';
import { spacing } from '@/theme';

export function AssistantScreen() {
  const chat = useAssistantChat();
  const { history, request, askQuestion } = chat;
  const isAvailable =
    history.data !== undefined && !isAccessError(history.error);
  const hasStarted =
    isAvailable && (history.data.length > 0 || !request.isIdle);

  const footer = (
    <>
      {hasStarted && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
        >
          <Row style={styles.inset}>
            <SuggestionChips onAsk={askQuestion} />
          </Row>
        </ScrollView>
      )}
      <Composer
        label="Ask a question"
        draftKey="assistant"
        maxLength={MAX_QUESTION_LENGTH}
        isSendDisabled={request.isPending}
        onSend={(question) => {
          // An answer is taller than the space above the keyboard.
          Keyboard.dismiss();
          askQuestion({ question });
        }}
      />
    </>
  );

  return (
    <Screen
      title="Assistant"
      leading={<IconTile icon={Sparkles} tone="violet" size={36} isRound />}
      footer={isAvailable && footer}
    >
      {hasStarted ? (
        <>
          <View style={styles.inset}>
            <OfflineNotice query={history} />
          </View>
          <ExchangeList {...chat} />
        </>
      ) : (
        <ScrollBody>
          <QueryView query={history}>
            {() => (
              <View>
                <EmptyState
                  icon={Sparkles}
                  tone="violet"
                  title="What do you need to know?"
                  message="Ask about your team’s shifts, hours, time off or documents. Add a name, site or date."
                />
                <Row wrap justify="center">
                  <SuggestionChips onAsk={askQuestion} />
                </Row>
              </View>
            )}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.screen },
  inset: { paddingHorizontal: spacing.screen },
});
