import {
  mergeHoursReports,
  type HoursFilter,
} from '@shiftlark/domain/analytics';
import { diffDays } from '@shiftlark/domain/time';
import { useApi } from '@/hooks/common';
import { useRangeQuery } from './useRangeQuery';

/** The cost of a refetch is proportional to the range: a week is fresh for 28 s, a year for 24 minutes. */
const STALE_TIME_MS_PER_DAY = 4000;

export function useHoursReport(filter: HoursFilter) {
  return useRangeQuery({
    name: 'hours',
    input: filter,
    fetchPage: useApi().getHoursReport,
    mergePages: mergeHoursReports,
    staleTime:
      (diffDays(filter.startDate, filter.endDate) + 1) * STALE_TIME_MS_PER_DAY,
  });
}
