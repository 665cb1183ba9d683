import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Button, Chip, IconText, Row } from '@/components/common';
import { MessageBubble } from '@/components/messages/MessageBubble';
import type { AskQuestion } from '@/hooks/assistant/useAssistantChat';
import { openLink } from '@/services/common';
import { spacing } from '@/theme';
import { AnswerRows } from './AnswerRows';
import { SuggestionChips } from './SuggestionChips';

interface AnswerBubbleProps {
  query: AssistantQuery;
  onAsk: AskQuestion;
}

export function AnswerBubble({ query, onAsk }: AnswerBubbleProps) {
  const { question, answer, interpretation, rows, source, choices } = query;
  const isUnknown = query.filters.intent === 'unknown';
  return (
    <MessageBubble isOwn={false} isWide={interpretation !== null} text={answer}>
      {interpretation && (
        <Row
          wrap
          role="group"
          aria-label="How I read your question"
          style={styles.interpretation}
        >
          <IconText icon={Users}>{interpretation.people}</IconText>
          <IconText icon={MapPin}>{interpretation.sites}</IconText>
          <IconText icon={Calendar}>{interpretation.dates}</IconText>
        </Row>
      )}
      {rows.length > 0 && <AnswerRows {...query} />}
      {(isUnknown || choices.length > 0) && (
        <Row wrap style={styles.chips}>
          {isUnknown && <SuggestionChips maxCount={3} onAsk={onAsk} />}
          {choices.map(({ label, ...ids }) => (
            <Chip
              key={ids.siteId ?? ids.userId}
              label={label}
              onPress={() => onAsk({ question, ...ids })}
            />
          ))}
        </Row>
      )}
      {source && (
        <Button
          variant="tonal"
          size="small"
          label={`Open ${source.label}`}
          onPress={() => openLink(source.link)}
          style={styles.source}
        />
      )}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  interpretation: {
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: 2,
    marginBottom: spacing.sm,
  },
  chips: { marginVertical: spacing.xs },
  source: { marginBottom: 5 },
});
