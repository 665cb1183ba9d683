import {
  buildAttendanceRows,
  type AttendanceChanges,
} from '@shiftlark/domain/timesheet';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  useApi,
  useIsScreenVisible,
  useNow,
  useTimezone,
} from '@/hooks/common';

const FIRST_ROW_COUNT = 12;
const CHANGES_INTERVAL_MS = 10_000;
/** Shorter than the period for which a snapshot lists upcoming shifts. */
const SNAPSHOT_INTERVAL_MS = 5 * 60_000;

/**
 * Loads the first rows, whose cost is independent of the team's size, and then the whole
 * snapshot. While the screen is visible it adds the records changed since the last cursor.
 */
export function useAttendance() {
  const api = useApi();
  const isVisible = useIsScreenVisible();
  const timezone = useTimezone();
  const now = useNow();

  const firstRowsQuery = useQuery({
    queryKey: ['timesheet', 'attendance', 'first-rows'],
    queryFn: () => api.listAttendanceRecords({ limit: FIRST_ROW_COUNT }),
    staleTime: 'static',
  });
  const snapshotQuery = useQuery({
    queryKey: ['rota', 'attendance'],
    queryFn: () => api.getAttendance(),
    enabled: isVisible && !firstRowsQuery.isPending,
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
    enabled: isVisible && snapshot !== undefined,
    staleTime: CHANGES_INTERVAL_MS,
    refetchInterval: CHANGES_INTERVAL_MS,
  });

  const records = (changesQuery.data ?? firstRowsQuery.data)?.records;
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
  const isComplete = snapshot !== undefined;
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
