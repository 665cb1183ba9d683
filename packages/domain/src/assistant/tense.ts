import type { Passage } from './passage';
import { compilePattern } from './patterns';
import type { AssistantIntent, ParsedQuestion } from './types';

const PAST_AUXILIARY = compilePattern`was|did|had`;
const PAST_VERB = compilePattern`been|worked|took|taken|called|rang|phoned|went|came|expired|lapsed|ran|missed`;
const TIMEFRAMES = [
  [
    'recent',
    compilePattern`been|many times|often|when (was|did)|record|lately|recent|recently|always|keeps|had|taken|sick day`,
  ],
  [
    'upcoming',
    compilePattern`when|next|upcoming|come up|soon|booked|USER (shift|rota|holiday)|(shift|rota) (for|is) USER`,
  ],
] as const;

export function hasPastVerb({ text, words }: Passage): boolean {
  return (
    PAST_AUXILIARY.test(text) ||
    words.some(({ token }) => PAST_VERB.test(token.word))
  );
}

/** Returns whether recurring dates, such as "Friday", refer to their last occurrence. */
export function isAboutPast(
  intent: AssistantIntent,
  passage: Passage,
): boolean {
  const { text } = passage;
  switch (intent) {
    case 'cover_candidates':
      return false;
    case 'open_shifts':
      return PAST_AUXILIARY.test(text) || /\bwent\b/.test(text);
    case 'clocked_in_users':
    case 'hours_worked':
    case 'late_users':
    case 'report_counts':
      return !/\bwill\b/.test(text);
    case 'sick_users':
      return hasPastVerb(passage) || !/\b(is|will|still)\b/.test(text);
    case 'pending_approvals':
      return /\b(timesheet|hours)\b/.test(text);
    default:
      return hasPastVerb(passage);
  }
}

export function findTimeframe(text: string): ParsedQuestion['timeframe'] {
  return TIMEFRAMES.find(([, pattern]) => pattern.test(text))?.[0];
}
