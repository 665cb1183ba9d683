import { EXAMPLE_QUESTIONS } from '@shiftlark/domain/assistant-chat';
import { Chip } from '@/components/common';
import type { AskQuestion } from '@/hooks/assistant/useAssistantChat';

interface SuggestionChipsProps {
  /** Defaults to every example. */
  maxCount?: number;
  onAsk: AskQuestion;
}

/** Renders the chips as siblings in its parent. */
export function SuggestionChips({ maxCount, onAsk }: SuggestionChipsProps) {
  return EXAMPLE_QUESTIONS.slice(0, maxCount).map(({ question }) => (
    <Chip key={question} label={question} onPress={() => onAsk({ question })} />
  ));
}
