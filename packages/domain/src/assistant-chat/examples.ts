import type { AnswerableIntent } from '../assistant/types';

/** In display order. None depends on a feature flag. */
export const EXAMPLE_QUESTIONS: {
  intent: AnswerableIntent;
  question: string;
}[] = [
  { intent: 'clocked_in_users', question: 'Who’s in now?' },
  { intent: 'scheduled_users', question: 'Who’s on tomorrow?' },
  { intent: 'on_leave_users', question: 'Who’s off next week?' },
  { intent: 'late_users', question: 'Anyone late?' },
  { intent: 'hours_worked', question: 'Hours last week' },
  { intent: 'open_shifts', question: 'Any open shifts?' },
  { intent: 'pending_approvals', question: 'Anything to approve?' },
  { intent: 'sick_users', question: 'Who’s sick?' },
  { intent: 'cover_candidates', question: 'Who can cover Saturday?' },
  { intent: 'leave_balance', question: 'Holiday balances' },
  { intent: 'expiring_documents', question: 'What’s expiring?' },
  { intent: 'unsigned_documents', question: 'Who hasn’t signed?' },
];
