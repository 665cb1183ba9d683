import { normalizeSearchText } from '@shiftlark/domain/common';
import type { AttendanceStatus } from '@shiftlark/domain/timesheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Button,
  FilterChips,
  QueryList,
  Screen,
  SearchField,
  SelectSheet,
  Skeleton,
} from '@/components/common';
import { AttendanceCard } from '@/components/timesheet/AttendanceCard';
import { useRouteState, useSession } from '@/hooks/common';
import { useAttendance } from '@/hooks/timesheet/useAttendance';

const ALL_SITES = '';

const STATUS_FILTERS: { value: AttendanceStatus | 'all'; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'in', label: 'In' },
  { value: 'on_break', label: 'On break' },
  { value: 'late', label: 'Not in' },
  { value: 'absent', label: 'Off' },
];

export function WhosInScreen() {
  const { sites } = useSession();
  const [siteId, setSiteId] = useRouteState<string>('siteId', ALL_SITES);
  const [statusFilter, setStatusFilter] = useState<AttendanceStatus | 'all'>(
    'all',
  );
  const [searchText, setSearchText] = useState('');
  const [isSiteSheetOpen, setIsSiteSheetOpen] = useState(false);
  const attendance = useAttendance();
  const siteOptions =
    sites.length > 1
      ? [
          { value: ALL_SITES, label: 'All sites' },
          ...sites.map(({ id, name }) => ({ value: id, label: name })),
        ]
      : [];

  const searchTerm = normalizeSearchText(searchText);
  const matchingRows = (attendance.data ?? []).filter(
    (row) =>
      (siteId === ALL_SITES || row.siteIds.includes(siteId)) &&
      normalizeSearchText(row.userName).includes(searchTerm),
  );
  const filterRows = (filter: typeof statusFilter) =>
    matchingRows.filter(({ status }) => filter === 'all' || status === filter);
  const rows = filterRows(statusFilter);

  return (
    <Screen
      title="Who’s In"
      subtitle={siteOptions.find(({ value }) => value === siteId)?.label}
      actions={
        sites.length > 1 && (
          <Button
            icon={MapPin}
            label="Site"
            variant="text"
            size="small"
            onPress={() => setIsSiteSheetOpen(true)}
          />
        )
      }
      toolbar={
        <>
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            label="Status"
            options={STATUS_FILTERS.map((option) => ({
              ...option,
              count: attendance.isComplete
                ? filterRows(option.value).length
                : undefined,
            }))}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </>
      }
    >
      <QueryList
        query={
          attendance.isComplete || rows.length > 0
            ? attendance
            : { ...attendance, data: undefined }
        }
        items={rows}
        getKey={({ userId }) => userId}
        renderItem={(row) => <AttendanceCard row={row} now={attendance.now} />}
        footer={
          !attendance.isComplete &&
          rows.length > 0 && <Skeleton cardCount={1} />
        }
        empty={
          searchTerm || statusFilter !== 'all'
            ? {
                icon: Search,
                title: 'Nobody matches',
                message:
                  'This list has the people who are in, due or off right now.',
              }
            : {
                icon: Users,
                title: 'Nobody is in',
                message: 'People appear here as they clock in.',
              }
        }
      />
      {isSiteSheetOpen && (
        <SelectSheet
          title="Site"
          options={siteOptions}
          value={siteId}
          onSelect={setSiteId}
          onClose={() => setIsSiteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
