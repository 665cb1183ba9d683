import {
  mergeHoursReports,
  type HoursFilter,
} from '@shiftlark/domain/analytics';
import { diffDays } from '@shiftlark/domain/time';
import { useApi } from '@/hooks/common';
import { useRangeQuery } from './useRangeQuery';

/** The cost of a refetch is proportional to the range: a week is fresh for 28 s, a year for 24 minutes. */
const STALE_TIME_MS_PER_DAY = 4000;

/** One user's report is displayed beside their timesheet, so it is refetched whenever that is. */
export function useHoursReport(filter: HoursFilter) {
  const dayCount = diffDays(filter.startDate, filter.endDate) + 1;
  return useRangeQuery({
    keyPrefix: [filter.userId ? 'timesheet' : 'analytics', 'hours'],
    input: filter,
    fetchPage: useApi().getHoursReport,
    mergePages: mergeHoursReports,
    staleTime: filter.userId ? 0 : dayCount * STALE_TIME_MS_PER_DAY,
  });
}
