import {
  formatHours,
  getUnapprovedMinutes,
  type PayrollRow,
} from '@shiftlark/domain/analytics';
import { formatDateWithYear } from '@shiftlark/domain/time';
import { CalendarDays } from 'lucide-react';
import { CaptionedText } from '../common/CaptionedText';
import { DataTable, type Column } from '../common/DataTable';

function formatCaption({
  payrollNumber,
  employmentEndDate,
  isDeactivated,
}: PayrollRow): string {
  return [
    payrollNumber ?? 'No payroll number',
    employmentEndDate && `Last day ${formatDateWithYear(employmentEndDate)}`,
    isDeactivated && 'Deactivated',
  ]
    .filter(Boolean)
    .join(' · ');
}

function formatHoursCell(minutes: number): string {
  return minutes === 0 ? '–' : formatHours(minutes);
}

const FIGURE_COLUMNS: Column<PayrollRow>[] = [
  {
    heading: 'Approved',
    renderCell: (row) => formatHoursCell(row.approvedMin),
  },
  {
    heading: 'Unapproved',
    renderCell: (row) => formatHoursCell(getUnapprovedMinutes(row)),
  },
  { heading: 'Holiday days', renderCell: (row) => row.holidayDays || '–' },
  { heading: 'Unpaid days', renderCell: (row) => row.unpaidDays || '–' },
  { heading: 'Sick days', renderCell: (row) => row.sickDays || '–' },
  { heading: 'Other leave days', renderCell: (row) => row.otherDays || '–' },
];

const COLUMNS: Column<PayrollRow>[] = [
  {
    heading: 'Person',
    renderCell: (row) => (
      <CaptionedText caption={formatCaption(row)}>{row.name}</CaptionedText>
    ),
  },
  ...FIGURE_COLUMNS.map((column) => ({ ...column, isNumeric: true })),
];

export function PayrollTable({ rows }: { rows: PayrollRow[] }) {
  return (
    <DataTable
      rows={rows}
      columns={COLUMNS}
      empty={{
        icon: CalendarDays,
        title: 'Nobody to pay for these dates',
        description:
          'There are no shifts, hours or days off. Choose other dates.',
      }}
    />
  );
}
