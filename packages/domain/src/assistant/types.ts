import type { LocalDate, Region } from '../time';

export const ANSWERABLE_INTENTS = [
  'clocked_in_users',
  'scheduled_users',
  'on_leave_users',
  'sick_users',
  'late_users',
  'hours_worked',
  'leave_balance',
  'pending_approvals',
  'open_shifts',
  'cover_candidates',
  'expiring_documents',
  'unsigned_documents',
  'report_counts',
] as const;
export type AnswerableIntent = (typeof ANSWERABLE_INTENTS)[number];
export type AssistantIntent = AnswerableIntent | 'unknown';

export interface NamedRecord {
  id: string;
  name: string;
}

/** A field is present only if the question gives it. The two dates are inclusive and always occur together. */
export interface QuestionFilters {
  intent: AssistantIntent;
  userId?: string;
  siteId?: string;
  startDate?: LocalDate;
  endDate?: LocalDate;
}

export interface ParsedQuestion extends QuestionFilters {
  /** Replaces `userId` if the question fits several users. */
  candidateUserIds?: string[];
  /** Replaces `siteId` if the question fits several sites. */
  candidateSiteIds?: string[];
  /** Text in the position of a name that fits no user and no site. */
  unmatchedName?: string;
  /** The question has a date that does not exist or cannot be resolved. */
  hasInvalidDate?: boolean;
  /** The question has no dates, but asks about history ("how often") or what is ahead ("when is"). */
  timeframe?: 'recent' | 'upcoming';
  /** For `cover_candidates`: the user is the one who would cover, not the one who needs cover. */
  isAvailabilityCheck?: boolean;
}

export interface QuestionInput {
  question: string;
  today: LocalDate;
  users: readonly NamedRecord[];
  sites: readonly NamedRecord[];
  /** Selects the bank holidays. The default is `england-and-wales`. */
  region?: Region;
  /** The user that "I" and "my" refer to. */
  callerId?: string;
  /** Supplies the fields that a follow-up such as "and next week?" omits. */
  previousFilters?: QuestionFilters;
}
