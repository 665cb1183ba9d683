import { sumBy } from '@shiftlark/domain/common';
import { formatTaxYear } from '@shiftlark/domain/documents';
import type { User } from '@shiftlark/domain/org';
import {
  formatDateWithYear,
  formatMonth,
  getMonthRange,
  getWeekday,
  listDates,
  type LocalDate,
} from '@shiftlark/domain/time';
import { createPageWriter, formatPayrollName } from './page-writer';

const HOURS_PER_DAY = 7.5;
const MONTHLY_ALLOWANCE_PENCE = 104_800;
const MONTHLY_PENSION_THRESHOLD_PENCE = 52_000;

export function getHourlyRatePence({ role }: User): number {
  return role === 'manager' ? 1890 : 1345;
}

export function formatPence(pence: number): string {
  return (pence / 100).toLocaleString('en-GB', {
    style: 'currency',
    currency: 'GBP',
  });
}

export async function createPayslipPdf(
  orgName: string,
  user: User,
  payDate: LocalDate,
): Promise<Uint8Array> {
  const hours =
    HOURS_PER_DAY *
    listDates(getMonthRange(payDate)).filter((date) =>
      user.workingDays.includes(getWeekday(date)),
    ).length;
  const grossPence = Math.round(hours * getHourlyRatePence(user));
  const calculateDeduction = (rate: number, thresholdPence: number) =>
    Math.round(rate * Math.max(0, grossPence - thresholdPence));
  const deductions = Object.entries({
    'Income tax': calculateDeduction(0.2, MONTHLY_ALLOWANCE_PENCE),
    'National Insurance': calculateDeduction(0.08, MONTHLY_ALLOWANCE_PENCE),
    'Workplace pension': calculateDeduction(
      0.04,
      MONTHLY_PENSION_THRESHOLD_PENCE,
    ),
  });
  const deductedPence = sumBy(deductions, ([, pence]) => pence);

  const { addHeading, addRow, savePdf } = await createPageWriter(
    orgName,
    `Payslip for ${formatMonth(payDate)}`,
  );
  addRow('Employee', formatPayrollName(user.name));
  addRow('Payroll number', user.payrollNumber ?? '');
  addRow('Pay date', formatDateWithYear(payDate));
  addRow('Tax year', formatTaxYear(payDate));
  addRow('Tax code', '1257L');
  addHeading('Payments');
  addRow(
    `Basic pay: ${hours} hours at ${formatPence(getHourlyRatePence(user))}`,
    formatPence(grossPence),
  );
  addRow('Gross pay', formatPence(grossPence), true);
  addHeading('Deductions');
  for (const [label, pence] of deductions) addRow(label, formatPence(pence));
  addRow('Total deductions', formatPence(deductedPence), true);
  addHeading('Paid by bank transfer');
  addRow('Net pay', formatPence(grossPence - deductedPence), true);
  return savePdf();
}
