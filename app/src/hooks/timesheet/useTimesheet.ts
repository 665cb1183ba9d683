import type { DateRange } from '@shiftlark/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/common';

/** Without `userId`, it is the signed-in user's timesheet. */
export function useTimesheet(range: DateRange, userId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheet', 'entries', userId, range],
    queryFn: () => api.getTimesheet({ ...range, userId }),
    refetchOnMount: 'always',
  });
}

export function useTimesheetEntry(entryId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheet', 'entry', entryId],
    queryFn: () => api.getTimesheetEntry({ entryId }),
  });
}
