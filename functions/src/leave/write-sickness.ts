import {
  isSicknessWithdrawn,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import { formatDateWithYear } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { writeAuditRecord } from '../org/write-audit-record';
import { publishAbsenceChange } from './absence-notifications';

// Admins read the audit log, so it omits the reason and the fit note.
const AUDIT_VERBS = {
  reported: 'Reported',
  updated: 'Updated',
  closed: 'Closed',
};

export function writeSickness(
  context: OrgContext,
  transaction: ScheduleTransaction,
  report: SicknessReport,
  action: keyof typeof AUDIT_VERBS,
): SicknessReport {
  const { id, userId, userName, startDate, endDate, expectedReturn } = report;
  const record = { ...report, isWithdrawn: isSicknessWithdrawn(report) };
  transaction.set(context.db.sicknessReports.doc(id), record);
  transaction.changes.reports.push(record);
  writeAuditRecord(context, transaction, {
    action: `absence_${action}`,
    recordId: id,
    userIds: [userId],
    summary: `${AUDIT_VERBS[action]} the absence of ${userName} from ${formatDateWithYear(startDate)}.`,
    details: { startDate, endDate, expectedReturn },
  });
  publishAbsenceChange(context, transaction, report);
  return record;
}
