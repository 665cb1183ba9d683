import {
  CLOCKED_IN_USERS,
  HOURS_WORKED,
  LATE_USERS,
} from './grammar/attendance';
import { isChangeRequest } from './grammar/change-requests';
import { reduceIdioms } from './grammar/idioms';
import {
  BOOKABLE_LEAVE,
  LEAVE_BALANCE,
  ON_LEAVE_USERS,
  SICK_USERS,
} from './grammar/leave';
import { isOutOfScope } from './grammar/out-of-scope';
import {
  EXPIRING_DOCUMENTS,
  PENDING_APPROVALS,
  REPORT_COUNTS,
  UNSIGNED_DOCUMENTS,
} from './grammar/records';
import {
  COVER_CANDIDATES,
  OPEN_SHIFTS,
  SCHEDULED_HOURS,
  SCHEDULED_USERS,
} from './grammar/rota';
import type { AnswerableIntent, AssistantIntent } from './types';

/** The first rule that matches decides the intent. */
const INTENT_RULES: [AnswerableIntent, RegExp][] = [
  ['unsigned_documents', UNSIGNED_DOCUMENTS],
  ['expiring_documents', EXPIRING_DOCUMENTS],
  ['report_counts', REPORT_COUNTS],
  ['pending_approvals', PENDING_APPROVALS],
  ['leave_balance', BOOKABLE_LEAVE],
  ['cover_candidates', COVER_CANDIDATES],
  ['open_shifts', OPEN_SHIFTS],
  ['sick_users', SICK_USERS],
  ['leave_balance', LEAVE_BALANCE],
  ['late_users', LATE_USERS],
  ['scheduled_users', SCHEDULED_HOURS],
  ['hours_worked', HOURS_WORKED],
  ['on_leave_users', ON_LEAVE_USERS],
  ['clocked_in_users', CLOCKED_IN_USERS],
  ['scheduled_users', SCHEDULED_USERS],
];

/** Returns `unknown` for a change request or a topic without a template, and `undefined` if no rule matches `text`. */
export function classifyIntent(text: string): AssistantIntent | undefined {
  const reducedText = reduceIdioms(text);
  if (isChangeRequest(text) || isOutOfScope(reducedText)) return 'unknown';
  return INTENT_RULES.find(([, pattern]) => pattern.test(reducedText))?.[0];
}
