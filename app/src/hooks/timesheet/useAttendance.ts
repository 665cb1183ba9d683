import {
  buildAttendanceRows,
  summarizeAttendance,
  type AttendanceChanges,
  type AttendanceRecord,
  type AttendanceSummary,
} from '@shiftlark/domain/timesheet';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  useApi,
  useIsScreenVisible,
  useNow,
  useSession,
  useTimezone,
} from '@/hooks/common';
import { useHome } from '../home/useHome';

const FIRST_ROW_COUNT = 12;
const CHANGES_INTERVAL_MS = 10_000;
/** At most half the period for which a snapshot lists upcoming shifts. */
const SNAPSHOT_INTERVAL_MS = 5 * 60_000;

/** While `isEnabled` and the screen is visible, keeps a snapshot current with the records changed since its cursor. */
function useAttendanceRows(
  isEnabled: boolean,
  firstRecords?: AttendanceRecord[],
) {
  const api = useApi();
  const isActive = useIsScreenVisible() && isEnabled;
  const timezone = useTimezone();
  const now = useNow();

  const snapshotQuery = useQuery({
    queryKey: ['rota', 'attendance'],
    queryFn: () => api.getAttendance(),
    enabled: isActive,
    staleTime: SNAPSHOT_INTERVAL_MS,
    refetchInterval: SNAPSHOT_INTERVAL_MS,
  });
  const snapshot = snapshotQuery.data;
  const changesQuery = useQuery({
    queryKey: ['clock', 'attendance', snapshot?.cursor],
    async queryFn({ client, queryKey }): Promise<AttendanceChanges> {
      const previous = client.getQueryData<AttendanceChanges>(queryKey);
      const { records, cursor } = await api.listAttendanceRecords({
        updatedAfter: previous?.cursor,
      });
      const recordsByUserId = new Map(
        [...(previous?.records ?? []), ...records].map((record) => [
          record.userId,
          record,
        ]),
      );
      return { records: [...recordsByUserId.values()], cursor };
    },
    initialData: snapshot,
    initialDataUpdatedAt: snapshotQuery.dataUpdatedAt,
    enabled: isActive && snapshot !== undefined,
    staleTime: CHANGES_INTERVAL_MS,
    refetchInterval: CHANGES_INTERVAL_MS,
  });

  const records = changesQuery.data?.records ?? firstRecords;
  const rows = useMemo(
    () =>
      records &&
      buildAttendanceRows(
        { shifts: [], absences: [], ...snapshot, records },
        now,
        timezone,
      ),
    [records, snapshot, now, timezone],
  );
  return { rows, now, snapshotQuery, changesQuery };
}

/** Returns the counts that Home had at launch and, once Home omits them, live ones. */
export function useAttendanceSummary(): AttendanceSummary | null {
  const { siteIds } = useSession().user;
  const { data: home, isFetchedAfterMount } = useHome({ enabled: false });
  const homeSummary = home?.team?.attendance ?? null;
  const [launchSummary, setLaunchSummary] = useState(homeSummary);
  if (homeSummary && homeSummary !== launchSummary)
    setLaunchSummary(homeSummary);
  const { rows } = useAttendanceRows(isFetchedAfterMount && !homeSummary);
  return rows ? summarizeAttendance(rows, siteIds) : launchSummary;
}

/** Loads the first rows, whose cost is independent of the team's size, and then all rows. */
export function useAttendance() {
  const api = useApi();
  const firstRowsQuery = useQuery({
    queryKey: ['timesheet', 'attendance', 'first-rows'],
    queryFn: () => api.listAttendanceRecords({ limit: FIRST_ROW_COUNT }),
    staleTime: 'static',
  });
  const { rows, now, snapshotQuery, changesQuery } = useAttendanceRows(
    !firstRowsQuery.isPending,
    firstRowsQuery.data?.records,
  );
  const isComplete = snapshotQuery.data !== undefined;
  return {
    // The first rows alone must not be mistaken for the whole list.
    data:
      isComplete || (rows?.length && !snapshotQuery.error) ? rows : undefined,
    isComplete,
    now,
    error: snapshotQuery.error ?? changesQuery.error,
    isFetching: snapshotQuery.isFetching,
    dataUpdatedAt: changesQuery.dataUpdatedAt,
    refetch: snapshotQuery.refetch,
  };
}
