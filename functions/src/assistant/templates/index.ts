import type { AnswerableIntent } from '@shiftlark/domain/assistant';
import { MAX_RANGE_DAY_COUNT } from '@shiftlark/domain/common';
import { answerPendingApprovals } from './approvals';
import { answerClockedInUsers, answerLateUsers } from './attendance';
import { answerExpiringDocuments, answerUnsignedDocuments } from './compliance';
import { answerCoverCandidates } from './cover';
import { answerHoursWorked } from './hours';
import {
  answerLeaveBalance,
  answerOnLeaveUsers,
  answerSickUsers,
} from './leave';
import { answerReportCounts } from './reports';
import { answerOpenShifts, answerScheduledUsers } from './rota';
import { MAX_TEAM_RANGE_DAY_COUNT, type Template } from './template';

export const TEMPLATES: Record<AnswerableIntent, Template> = {
  clocked_in_users: answerClockedInUsers,
  scheduled_users: answerScheduledUsers,
  on_leave_users: answerOnLeaveUsers,
  sick_users: answerSickUsers,
  late_users: answerLateUsers,
  hours_worked: answerHoursWorked,
  leave_balance: answerLeaveBalance,
  pending_approvals: answerPendingApprovals,
  open_shifts: answerOpenShifts,
  cover_candidates: answerCoverCandidates,
  expiring_documents: answerExpiringDocuments,
  unsigned_documents: answerUnsignedDocuments,
  report_counts: answerReportCounts,
};

const SHIFT_LEVEL_INTENTS: AnswerableIntent[] = [
  'clocked_in_users',
  'scheduled_users',
  'late_users',
  'cover_candidates',
];

export function getMaxDayCount(
  intent: AnswerableIntent,
  hasUser: boolean,
): number {
  return !hasUser && SHIFT_LEVEL_INTENTS.includes(intent)
    ? MAX_TEAM_RANGE_DAY_COUNT
    : MAX_RANGE_DAY_COUNT;
}
