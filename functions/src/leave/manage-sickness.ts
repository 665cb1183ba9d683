import {
  findHolidayOverlap,
  isApprovedHoliday,
  restoreDates,
  toSicknessAbsence,
} from '@shiftlark/domain/leave';
import { toShiftSummary } from '@shiftlark/domain/rota';
import {
  authorizeDecision,
  canDecideForUser,
} from '../approvals/authorize-decision';
import type { Handler } from '../http/handler';
import { getOwnedRecord, runRecordTransaction } from './absence-access';
import {
  describeOpenedShifts,
  notifyOwner,
  publishAbsenceChange,
} from './absence-notifications';
import { listAffectedShifts, openAffectedShifts } from './affected-shifts';
import { getLeaveAccount } from './leave-account';
import { writeLeaveEvent } from './write-leave-event';

export const getSicknessReport: Handler<'getSicknessReport'> = async (
  context,
  { reportId },
) => {
  const { db, today } = context;
  const [report, owner] = await getOwnedRecord(
    context,
    db.sicknessReports.doc(reportId),
  );
  const [{ requests }, shifts, canDecide] = await Promise.all([
    getLeaveAccount(context, owner, report.startDate),
    listAffectedShifts(context, toSicknessAbsence(report, today)),
    canDecideForUser(context, owner.id),
  ]);
  return {
    report,
    shifts: shifts.map(toShiftSummary),
    holidayOverlap: findHolidayOverlap(report, requests, today),
    canDecide,
  };
};

export const openSicknessShifts: Handler<'openSicknessShifts'> = (
  context,
  { reportId, shiftIds },
) =>
  runRecordTransaction(
    context,
    context.db.sicknessReports.doc(reportId),
    async (transaction, report) => {
      const openedShiftCount = await openAffectedShifts(
        context,
        transaction,
        toSicknessAbsence(report, context.today),
        shiftIds,
      );
      if (openedShiftCount > 0) {
        notifyOwner(context, transaction, report, {
          category: 'rota',
          title: 'Your rota has changed',
          body: describeOpenedShifts(openedShiftCount),
        });
        publishAbsenceChange(context, transaction, report);
      }
      return { openedShiftCount };
    },
  );

/** Restores only those of `dates` that are still holiday inside the sickness. */
export const restoreHolidayDays: Handler<'restoreHolidayDays'> = (
  context,
  { reportId, dates },
) =>
  runRecordTransaction(
    context,
    context.db.sicknessReports.doc(reportId),
    async (transaction, report, owner) => {
      const decision = await authorizeDecision(context, [owner.id]);
      const { requests } = await getLeaveAccount(
        context,
        owner,
        report.startDate,
        transaction,
      );
      const overlapDates = findHolidayOverlap(
        report,
        requests,
        context.today,
      ).dates.filter((date) => dates.includes(date));
      let restoredDays = 0;
      for (const request of requests.filter(isApprovedHoliday)) {
        const restoredRequest = restoreDates(request, overlapDates);
        if (restoredRequest.days === request.days) continue;
        restoredDays += request.days - restoredRequest.days;
        writeLeaveEvent(context, transaction, restoredRequest, {
          action: 'restored',
          ...decision,
        });
      }
      return { restoredDays };
    },
  );
