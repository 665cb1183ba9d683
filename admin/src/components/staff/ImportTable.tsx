import { Badge, Text } from '@mantine/core';
import { sortBy } from '@shiftlark/domain/common';
import type { UserProfile } from '@shiftlark/domain/org';
import { formatDateWithYear, WEEKDAY_NAMES } from '@shiftlark/domain/time';
import { useSites } from '../../hooks/org/useOrg';
import type { ImportRow } from '../../services/staff-import/create-import-preview';
import { CaptionedText } from '../common/CaptionedText';
import { DataTable, type Column } from '../common/DataTable';
import { formatSiteNames, REGION_LABELS, ROLE_LABELS } from '../org/labels';

const STATUS_BADGES: Record<
  ImportRow['status'],
  { color: string; children: string }
> = {
  new: { color: 'blue', children: 'Ready' },
  uninvited: { color: 'yellow', children: 'Added, not yet invited' },
  invited: { color: 'green', children: 'Invited' },
  existing: { color: 'gray', children: 'Already added, no change' },
  invalid: { color: 'red', children: 'Can’t be imported' },
};

function describeEmployment({
  hasVariablePattern,
  workingDays,
  employmentStartDate,
  employmentEndDate,
}: UserProfile): string {
  return [
    hasVariablePattern
      ? `Variable, ${workingDays.length} a week`
      : workingDays
          .map((weekday) => WEEKDAY_NAMES[weekday - 1]?.slice(0, 3))
          .join(' '),
    employmentStartDate && `from ${formatDateWithYear(employmentStartDate)}`,
    employmentEndDate && `until ${formatDateWithYear(employmentEndDate)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeOtherFields({
  payrollNumber,
  dateOfBirth,
  region,
  hasWeeklyHoursOptOut,
  entitlementDays,
  leaveAdjustments: [adjustment],
}: UserProfile): string {
  return [
    payrollNumber && `No. ${payrollNumber}`,
    dateOfBirth && `Born ${formatDateWithYear(dateOfBirth)}`,
    region && REGION_LABELS[region],
    hasWeeklyHoursOptOut && '48-hour opt-out',
    entitlementDays !== null && `${entitlementDays} days’ holiday`,
    adjustment &&
      `${adjustment.carryOverDays} carried over, ${adjustment.takenDays} taken`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ImportTable({ rows }: { rows: ImportRow[] }) {
  const { data: sites = [] } = useSites();
  const columns: Column<ImportRow>[] = [
    { heading: 'Row', width: 64, renderCell: ({ rowNumber }) => rowNumber },
    {
      heading: 'Name',
      width: '24%',
      renderCell: ({ profile }) => (
        <CaptionedText caption={profile.email}>{profile.name}</CaptionedText>
      ),
    },
    {
      heading: 'Role and sites',
      width: '16%',
      renderCell: ({ profile, status }) =>
        status !== 'invalid' &&
        status !== 'existing' && (
          <CaptionedText caption={formatSiteNames(profile.siteIds, sites)}>
            {ROLE_LABELS[profile.role]}
          </CaptionedText>
        ),
    },
    {
      heading: 'Details',
      renderCell: ({ profile, problems, status }) =>
        problems.length === 0 && status !== 'existing' ? (
          <CaptionedText caption={describeOtherFields(profile)}>
            {describeEmployment(profile)}
          </CaptionedText>
        ) : (
          problems.map(({ heading, text }, index) => (
            <Text
              key={index}
              fz={13}
              my={2}
              style={{ overflowWrap: 'anywhere' }}
            >
              {heading && <b>{heading}: </b>}
              {text}
            </Text>
          ))
        ),
    },
    {
      heading: 'Result',
      width: 190,
      renderCell: ({ status }) => <Badge {...STATUS_BADGES[status]} />,
    },
  ];
  return (
    <DataTable
      rows={sortBy(rows, ({ problems }) => Number(problems.length === 0))}
      columns={columns}
    />
  );
}
