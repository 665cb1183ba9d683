import {
  Avatar,
  Badge,
  Button,
  Group,
  NativeSelect,
  Text,
  TextInput,
} from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { formatCount, normalizeSearchText } from '@shiftlark/domain/common';
import type { Site, StaffMember } from '@shiftlark/domain/org';
import { Search, Users } from 'lucide-react';
import { useSession } from '../../contexts/session-context';
import { CaptionedText } from '../common/CaptionedText';
import { DataTable, type Column } from '../common/DataTable';
import { formatSiteNames, ROLE_LABELS, toSiteOptions } from '../org/labels';
import { getStaffStatus, STAFF_STATUSES } from './staff-status';
import { StaffMenu } from './StaffMenu';

const STATUS_OPTIONS = [
  { value: '', label: 'Any status' },
  ...Object.entries(STAFF_STATUSES).map(([value, { label }]) => ({
    value,
    label,
  })),
];

interface StaffTableProps {
  staff: StaffMember[];
  sites: Site[];
  onEdit: (member: StaffMember) => void;
}

export function StaffTable({ staff, sites, onEdit }: StaffTableProps) {
  const { today } = useSession();
  const [search, setSearch] = useInputState('');
  const [siteId, setSiteId] = useInputState('');
  const [status, setStatus] = useInputState('');

  const searchText = normalizeSearchText(search);
  const rows = staff.filter(
    (member) =>
      (!siteId || member.siteIds.includes(siteId)) &&
      (!status || getStaffStatus(member, today) === status) &&
      normalizeSearchText(
        `${member.name} ${member.email} ${member.payrollNumber ?? ''}`,
      ).includes(searchText),
  );

  const columns: Column<StaffMember>[] = [
    {
      heading: 'Name',
      width: '35%',
      renderCell: ({ name, email }) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar name={name} color="blue" size={34} aria-hidden />
          <CaptionedText caption={email}>{name}</CaptionedText>
        </Group>
      ),
    },
    {
      heading: 'Role',
      renderCell: ({ role, isAdmin }) =>
        `${ROLE_LABELS[role]}${isAdmin ? ', admin' : ''}`,
    },
    {
      heading: 'Sites',
      renderCell: ({ siteIds }) => formatSiteNames(siteIds, sites) || 'No site',
    },
    {
      heading: 'Payroll no.',
      width: 110,
      renderCell: ({ payrollNumber }) => payrollNumber,
    },
    {
      heading: 'Status',
      renderCell(member) {
        const { color, label } = STAFF_STATUSES[getStaffStatus(member, today)];
        return <Badge color={color}>{label}</Badge>;
      },
    },
    {
      width: 120,
      renderCell: (member) => (
        <>
          <Button
            variant="subtle"
            size="compact-sm"
            aria-label={`Edit ${member.name}`}
            onClick={() => onEdit(member)}
          >
            Edit
          </Button>
          <StaffMenu user={member} />
        </>
      ),
    },
  ];

  return (
    <>
      <Group gap="sm">
        <TextInput
          type="search"
          w={300}
          aria-label="Search staff"
          placeholder="Name, email or payroll number"
          leftSection={<Search size={16} />}
          value={search}
          onChange={setSearch}
        />
        <NativeSelect
          maw={220}
          aria-label="Site"
          data={[{ value: '', label: 'All sites' }, ...toSiteOptions(sites)]}
          value={siteId}
          onChange={setSiteId}
        />
        <NativeSelect
          aria-label="Status"
          data={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
        <Text size="sm" c="dimmed" ml="auto" role="status">
          {formatCount(rows.length, 'person', 'people')}
        </Text>
      </Group>
      <DataTable
        key={[siteId, status, searchText].join()}
        rows={rows}
        columns={columns}
        pageSize={25}
        empty={{
          icon: Users,
          title: 'Nobody matches',
          description: 'Try another search, site or status.',
        }}
      />
    </>
  );
}
