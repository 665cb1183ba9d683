import type { DateRange } from '@shiftlark/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/common';
import { PERSISTED_QUERY_OPTIONS } from '@/services/common';

/** Without `userId`, it is the signed-in user's timesheet. `isPersisted` keeps it for an offline launch. */
export function useTimesheet(
  range: DateRange,
  userId?: string,
  { isPersisted = false } = {},
) {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheet', 'entries', userId, range],
    queryFn: () => api.getTimesheet({ ...range, userId }),
    refetchOnMount: 'always',
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
}

export function useTimesheetEntry(entryId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheet', 'entry', entryId],
    queryFn: () => api.getTimesheetEntry({ entryId }),
  });
}
