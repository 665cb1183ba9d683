import { filterBySearchText } from '@shiftlark/domain/common';
import type { AttendanceStatus } from '@shiftlark/domain/timesheet';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  FilterChips,
  NO_MATCHES_STATE,
  QueryList,
  Screen,
  SearchField,
  SiteSelect,
  Skeleton,
} from '@/components/common';
import { AttendanceCard } from '@/components/timesheet/AttendanceCard';
import { useRouteState } from '@/hooks/common';
import { useAttendance } from '@/hooks/timesheet/useAttendance';

type StatusFilter = AttendanceStatus | 'all';

const STATUS_LABELS: Record<StatusFilter, string> = {
  all: 'All',
  in: 'In',
  late: 'Late',
  on_break: 'On break',
  absent: 'Off',
};
const STATUS_FILTERS = Object.keys(STATUS_LABELS) as StatusFilter[];

export function WhosInScreen() {
  const [siteId, setSiteId] = useRouteState<string | undefined>(
    'siteId',
    undefined,
  );
  const [statusFilter, setStatusFilter] = useRouteState<StatusFilter>(
    'status',
    'all',
  );
  const [searchText, setSearchText] = useState('');
  const attendance = useAttendance();

  const matchingRows = filterBySearchText(
    attendance.data ?? [],
    searchText,
    ({ userName }) => userName,
  ).filter(({ siteIds }) => !siteId || siteIds.includes(siteId));
  const filterRows = (filter: StatusFilter) =>
    matchingRows.filter(({ status }) => filter === 'all' || status === filter);
  const rows = filterRows(statusFilter);

  return (
    <Screen
      title="Who’s In"
      subtitle={<SiteSelect value={siteId} onSelect={setSiteId} />}
      toolbar={
        <>
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            label="Status"
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: STATUS_LABELS[value],
              count: attendance.isComplete
                ? filterRows(value).length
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
          searchText.trim()
            ? {
                ...NO_MATCHES_STATE,
                message:
                  'This list has the people who are in, due or off right now.',
              }
            : {
                icon: Users,
                title: `Nobody is ${statusFilter === 'all' ? 'in' : STATUS_LABELS[statusFilter].toLowerCase()}`,
                message: 'This list updates as people clock in and out.',
              }
        }
      />
    </Screen>
  );
}
