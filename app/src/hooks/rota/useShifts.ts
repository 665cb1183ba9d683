import { sortBy } from '@shiftlark/domain/common';
import { filterShiftsByStart, type Shift } from '@shiftlark/domain/rota';
import {
  getMonthRange,
  getWeekRange,
  getWeekStart,
  hasOverlap,
  toInterval,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useTimezone } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { PERSISTED_QUERY_OPTIONS } from '@/services/common';

const MY_SHIFTS_QUERY_KEY = ['rota', 'mine'];

/**
 * Returns the caller's shifts that start in `range`, the week or the month of `date`.
 * Home's summary replaces the dates that it covers whenever it is newer, so that
 * they are available offline after a launch in which only Home was opened.
 */
export function useMyShifts(date: LocalDate, range: DateRange) {
  const api = useApi();
  const timezone = useTimezone();
  const home = useHome({ enabled: false });
  // One request serves a month and each of its weeks.
  const month = getMonthRange(date);
  const query = useQuery({
    queryKey: [...MY_SHIFTS_QUERY_KEY, month.startDate],
    queryFn: () =>
      api.listMyShifts({
        startDate: getWeekStart(month.startDate),
        endDate: getWeekRange(month.endDate).endDate,
      }),
    ...PERSISTED_QUERY_OPTIONS,
  });

  let knownShifts = query.data ?? [];
  const summary =
    home.dataUpdatedAt > query.dataUpdatedAt ? home.data?.rota : undefined;
  if (summary) {
    const summaryInterval = toInterval(summary.range, timezone);
    const isInSummary = (shift: Shift) =>
      hasOverlap(shift, summaryInterval) ||
      summary.shifts.some(({ id }) => id === shift.id);
    knownShifts = sortBy(
      [
        ...knownShifts.filter((shift) => !isInSummary(shift)),
        ...summary.shifts,
      ],
      ({ start }) => start,
    );
  }
  const shifts = filterShiftsByStart(knownShifts, toInterval(range, timezone));
  const isCoveredBySummary =
    summary &&
    summary.range.startDate <= range.startDate &&
    range.endDate <= summary.range.endDate;
  return {
    /** Incomplete while `query.data` is undefined. */
    shifts,
    query: isCoveredBySummary
      ? { ...query, data: shifts, dataUpdatedAt: home.dataUpdatedAt }
      : query,
  };
}

/** `shift` falls back to the caller's cached shifts while `query` has no data. */
export function useShiftDetail(shiftId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['rota', 'shift', shiftId],
    queryFn: () => api.getShift({ shiftId }),
  });
  const homeShifts = useHome({ enabled: false }).data?.rota.shifts ?? [];
  const monthShifts = useQueryClient()
    .getQueriesData<Shift[]>({ queryKey: MY_SHIFTS_QUERY_KEY })
    .flatMap(([, shifts]) => shifts ?? []);
  const [cachedShift] = sortBy(
    [...homeShifts, ...monthShifts].filter(({ id }) => id === shiftId),
    ({ version }) => -version,
  );
  return { query, shift: query.data?.shift ?? cachedShift };
}

export function useSiteStaff(siteId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['org', 'staff', siteId],
    queryFn: () => api.listSiteStaff({ siteId }),
  });
}
