import { getErrorText } from '@shiftlark/api';
import {
  calculateLeaveCharge,
  findRequestViolation,
  getWorkingPattern,
  hasAbsenceOverlap,
  leaveRequestSchema,
  listBalanceChanges,
  listWorkingBankHolidays,
  type AffectedShift,
  type BalanceChange,
  type LeaveAccount,
  type LeaveCharge,
  type LeaveDraft,
} from '@shiftlark/domain/leave';
import {
  listDates,
  toLocalDate,
  type BankHoliday,
  type LocalDate,
} from '@shiftlark/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ValidationError } from 'yup';
import { useApi, useTimezone } from '@/hooks/common';

export interface LeavePreview extends LeaveCharge {
  bankHolidays: BankHoliday[];
  balanceChanges: BalanceChange[];
  shifts: AffectedShift[];
  /** The prefilled dates of a variable pattern are not known yet. */
  isLoading: boolean;
  hasShiftsError: boolean;
  setWorkDate: (date: LocalDate, isWorked: boolean) => void;
}

function findSchemaErrorText(draft: LeaveDraft): string | undefined {
  try {
    leaveRequestSchema.validateSync({ ...draft, note: '' });
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}

/** Applies the server's rules to a form's values. `preview` is present once the dates are valid. */
export function useLeavePreview(
  values: LeaveDraft,
  account: LeaveAccount,
  allowsPastDates: boolean,
): { preview?: LeavePreview; errorText?: string } {
  const api = useApi();
  const timezone = useTimezone();
  const [workDateOverrides, setWorkDateOverrides] = useState<
    Record<LocalDate, boolean>
  >({});
  const { profile, policy } = account;
  const { startDate, endDate } = values;
  const schemaErrorText = findSchemaErrorText(values);
  const shiftsQuery = useQuery({
    queryKey: ['rota', 'leaveShifts', profile.id, startDate, endDate],
    queryFn: () =>
      api.listLeaveShifts({ userId: profile.id, startDate, endDate }),
    enabled: !schemaErrorText,
  });
  if (!startDate || !endDate) return {};
  if (schemaErrorText) return { errorText: schemaErrorText };

  const shifts = (shiftsQuery.data ?? []).filter((shift) =>
    hasAbsenceOverlap(values, shift, timezone),
  );
  const shiftDates = new Set(
    shifts.map(({ start }) => toLocalDate(start, timezone)),
  );
  const draft = {
    ...values,
    workDates: listDates(values).filter(
      (date) => workDateOverrides[date] ?? shiftDates.has(date),
    ),
  };
  const charge = calculateLeaveCharge(draft, account);
  const violation = findRequestViolation(draft, account, { allowsPastDates });
  return {
    errorText: violation ? getErrorText(violation) : undefined,
    preview: {
      ...charge,
      bankHolidays: profile.hasVariablePattern
        ? []
        : listWorkingBankHolidays(draft, getWorkingPattern(profile, policy)),
      balanceChanges: listBalanceChanges({ ...draft, ...charge }, account),
      shifts,
      isLoading: profile.hasVariablePattern && shiftsQuery.isPending,
      hasShiftsError: shiftsQuery.isLoadingError,
      setWorkDate: (date, isWorked) =>
        setWorkDateOverrides((overrides) => ({
          ...overrides,
          [date]: isWorked,
        })),
    },
  };
}
