import { ApiError, assertNoViolation } from '@shiftlark/api';
import { formatCount } from '@shiftlark/domain/common';
import {
  findExpectedReturnViolation,
  findReturnViolation,
  findSicknessViolation,
  formatExpectedReturn,
  getFitNoteDueDate,
  getSicknessStartRange,
  toSicknessAbsence,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import { addDays, formatDate, toInstant } from '@shiftlark/domain/time';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { getTeamUser } from '../org/team';
import { assertRetryUnchanged, findCreatedRecord } from '../retries';
import { scheduleTask } from '../scheduler/tasks';
import { runRecordTransaction, toAbsenceOwner } from './absence-access';
import { notifyManagers, notifyOwner } from './absence-notifications';
import { listSicknessReports } from './absence-queries';
import { listAffectedShifts } from './affected-shifts';
import { fitNoteReminderTask } from './tasks';
import { writeSickness } from './write-sickness';

const FIT_NOTE_REMINDER_TIME = '09:00';

function assertOpen({ status }: SicknessReport): void {
  if (status !== 'open')
    throw new ApiError(
      'sickness_already_closed',
      `report.status is ${status}; expected open`,
    );
}

export const reportSickness: Handler<'reportSickness'> = async (
  context,
  { userId, ...fields },
) => {
  const { db, org, user, now, today } = context;
  const owner = await getTeamUser(context, userId);
  const report: SicknessReport = {
    ...fields,
    ...toAbsenceOwner(owner),
    status: 'open',
    endDate: null,
    recorderName: owner.id === user.id ? null : user.name,
    fitNotes: [],
    createdAt: now,
  };
  return runScheduleTransaction(context, async (transaction) => {
    const existingReport = await findCreatedRecord(
      db.sicknessReports.doc(report.id),
      owner.id,
      transaction,
    );
    if (existingReport) {
      assertRetryUnchanged(existingReport, fields);
      return existingReport;
    }
    const range = {
      ...getSicknessStartRange(today),
      startDate: report.startDate,
    };
    const reports = await listSicknessReports(
      context,
      { userId: owner.id },
      range,
      transaction,
    );
    assertNoViolation(findSicknessViolation(report, reports, today));
    const shifts = await listAffectedShifts(
      context,
      toSicknessAbsence(report, today),
    );

    const body = `From ${formatDate(report.startDate)}. ${formatExpectedReturn(report)}.`;
    notifyOwner(context, transaction, report, {
      title: 'Absence recorded for you',
      body,
    });
    await notifyManagers(context, transaction, report, {
      title: `${owner.name} is off work`,
      body:
        shifts.length > 0
          ? `${body} ${formatCount(shifts.length, 'shift')} affected.`
          : body,
    });
    scheduleTask(context, transaction, fitNoteReminderTask, {
      recordId: report.id,
      dueAt: toInstant({
        date: getFitNoteDueDate(report),
        time: FIT_NOTE_REMINDER_TIME,
        timezone: org.timezone,
      }),
      payload: { reportId: report.id },
    });
    return writeSickness(context, transaction, report, 'reported');
  });
};

export const updateExpectedReturn: Handler<'updateExpectedReturn'> = (
  context,
  { reportId, expectedReturn },
) =>
  runRecordTransaction(
    context,
    context.db.sicknessReports.doc(reportId),
    async (transaction, report) => {
      assertOpen(report);
      if (report.expectedReturn === expectedReturn) return report;
      const updatedReport = { ...report, expectedReturn };
      assertNoViolation(
        findExpectedReturnViolation(updatedReport, context.today),
      );
      await notifyManagers(context, transaction, report, {
        title: `${report.userName}’s return date has changed`,
        body: `${formatExpectedReturn(updatedReport)}.`,
      });
      return writeSickness(context, transaction, updatedReport, 'updated');
    },
  );

export const closeSicknessReport: Handler<'closeSicknessReport'> = (
  context,
  { reportId, returnDate },
) =>
  runRecordTransaction(
    context,
    context.db.sicknessReports.doc(reportId),
    async (transaction, report) => {
      const endDate = addDays(returnDate, -1);
      if (report.endDate === endDate) return report;
      // A manager can correct a recorded return.
      if (context.user.role !== 'manager') assertOpen(report);
      const reports = await listSicknessReports(
        context,
        { userId: report.userId },
        { startDate: report.startDate, endDate },
        transaction,
      );
      assertNoViolation(
        findReturnViolation(report, returnDate, reports, context.today),
      );
      const body = `Back from ${formatDate(returnDate)}.`;
      notifyOwner(context, transaction, report, {
        title: 'Return to work recorded',
        body,
      });
      await notifyManagers(context, transaction, report, {
        title: `${report.userName} is back`,
        body,
      });
      return writeSickness(
        context,
        transaction,
        { ...report, status: 'closed', endDate },
        'closed',
      );
    },
  );
