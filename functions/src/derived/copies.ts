import { indexById, pickFields, sortBy } from '@shiftlark/domain/common';
import {
  toAbsences,
  toLeaveAbsence,
  type Absence,
  type LeaveDates,
  type SicknessDates,
  type TeamAbsence,
} from '@shiftlark/domain/leave';
import type { DateRange, LocalDate } from '@shiftlark/domain/time';
import type { AbsenceCopies, ProfileCopy } from '../db/collections/derived';

/** Stands for "no end" in comparisons. */
export const MAX_DATE: LocalDate = '9999-12-31';

export const PROFILE_COPY_FIELDS = [
  'id',
  'name',
  'role',
  'status',
  'siteIds',
  'region',
  'workingDays',
  'hasVariablePattern',
  'employmentStartDate',
  'employmentEndDate',
  'dateOfBirth',
  'hasWeeklyHoursOptOut',
  'entitlementDays',
  'leaveAdjustments',
] as const;

export function toProfileCopy(user: ProfileCopy): ProfileCopy {
  return pickFields(user, PROFILE_COPY_FIELDS);
}

const ABSENCE_FIELDS = [
  'id',
  'userId',
  'userName',
  'siteIds',
  'startDate',
  'endDate',
] as const;

export function toLeaveDates(request: LeaveDates): LeaveDates {
  return pickFields(request, [
    ...ABSENCE_FIELDS,
    'type',
    'status',
    'halfStart',
    'halfEnd',
    'chargedDates',
    'restoredDates',
    'days',
  ]);
}

export function toSicknessDates(report: SicknessDates): SicknessDates {
  return pickFields(report, [...ABSENCE_FIELDS, 'expectedReturn']);
}

/** Returns `records` with each of `changedRecords` added, or in place of the record with its id. */
export function upsertRecords<Item extends { id: string }>(
  records: readonly Item[],
  changedRecords: readonly Item[],
): Item[] {
  return [...indexById([...records, ...changedRecords]).values()];
}

/** Returns the copies that can overlap `range`. Open sickness has no end, because its expected return can lapse. */
export function filterAbsenceCopies(
  { requests, reports }: AbsenceCopies,
  range: DateRange,
): AbsenceCopies {
  const canOverlap = ({ startDate, endDate }: LeaveDates | SicknessDates) =>
    startDate <= range.endDate && (endDate ?? MAX_DATE) >= range.startDate;
  return {
    requests: requests.filter(canOverlap),
    reports: reports.filter(canOverlap),
  };
}

/** Returns the approved leave and the sickness in `copies` that overlap `range`, by start date. */
export function listCopiedAbsences(
  copies: AbsenceCopies,
  range: DateRange,
  today: LocalDate,
): Absence[] {
  const { requests, reports } = filterAbsenceCopies(copies, range);
  return toAbsences(requests, reports, today).filter(
    ({ endDate }) => (endDate ?? MAX_DATE) >= range.startDate,
  );
}

/** `listCopiedAbsences`, followed by the pending requests. The order does not depend on that of `copies`. */
export function listCopiedTeamAbsences(
  copies: AbsenceCopies,
  range: DateRange,
  today: LocalDate,
): TeamAbsence[] {
  return sortBy(
    [
      ...listCopiedAbsences(copies, range, today).map((absence) => ({
        ...absence,
        isPending: false,
      })),
      ...filterAbsenceCopies(copies, range)
        .requests.filter(({ status }) => status === 'pending')
        .map((request) => ({ ...toLeaveAbsence(request), isPending: true })),
    ],
    ({ isPending }) => Number(isPending),
    ({ startDate }) => startDate,
    ({ userName }) => userName,
    ({ id }) => id,
  );
}
