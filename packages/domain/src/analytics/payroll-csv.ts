import { groupBy } from '../common';
import { formatCsvTable, toDecimalHours } from './csv';
import { getUnapprovedMinutes } from './hours';
import { formatHours, formatIssueCounts } from './labels';
import type { CsvTable, Payroll, PayrollIssue, PayrollRow } from './types';

function formatNotes(
  row: PayrollRow,
  issues: readonly PayrollIssue[] = [],
): string {
  return [
    formatIssueCounts(issues),
    row.hasOtherSites && 'Hours at other sites are not included',
    row.formerSitesMin > 0 &&
      `Includes ${formatHours(row.formerSitesMin)} at a previous site`,
    !row.includesAbsence && 'Absence is in their first site’s export',
    row.isDeactivated && 'Account deactivated',
  ]
    .filter(Boolean)
    .join('. ');
}

export function formatPayrollTable({ rows, issues }: Payroll): CsvTable {
  const issuesByUserId = groupBy(issues, ({ userId }) => userId);
  return formatCsvTable<PayrollRow>(
    {
      'Payroll number': (row) => row.payrollNumber,
      Name: (row) => row.name,
      'Approved minutes': (row) => row.approvedMin,
      'Approved hours': (row) => toDecimalHours(row.approvedMin),
      'Holiday days': (row) => row.holidayDays,
      'Unpaid days': (row) => row.unpaidDays,
      'Sick days': (row) => row.sickDays,
      'Other leave days': (row) => row.otherDays,
      'Unapproved minutes': getUnapprovedMinutes,
      'Unapproved hours': (row) => toDecimalHours(getUnapprovedMinutes(row)),
      'Leaving date': ({ employmentEndDate }) =>
        employmentEndDate && { temporal: employmentEndDate },
      Notes: (row) => formatNotes(row, issuesByUserId.get(row.id)),
    },
    rows,
  );
}
