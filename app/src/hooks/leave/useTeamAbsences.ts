import type { DateRange } from '@shiftlark/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/common';

export function useTeamAbsences(range: DateRange, siteId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['leave', 'absences', range, siteId],
    queryFn: () => api.listTeamAbsences({ ...range, siteId }),
  });
}

export function useLeaveUsers() {
  const api = useApi();
  return useQuery({
    queryKey: ['leave', 'users'],
    queryFn: () => api.listLeaveUsers(),
  });
}
