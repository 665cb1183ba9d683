import { toAbsences, type UserLeave } from '@shiftlark/domain/leave';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi, useToday } from '@/hooks/common';
import { PERSISTED_QUERY_OPTIONS } from '@/services/common';

/** The leave of a team member or, without `userId`, of the signed-in user. Only the latter is persisted. */
export function useUserLeave(userId?: string) {
  const api = useApi();
  const today = useToday();
  return useQuery({
    queryKey: ['leave', 'user', userId ?? 'mine'],
    queryFn: () => api.getLeave({ userId }),
    select: useCallback(
      (leave: UserLeave) => ({
        ...leave,
        absences: toAbsences(leave.requests, leave.sicknessReports, today),
      }),
      [today],
    ),
    ...(userId === undefined && PERSISTED_QUERY_OPTIONS),
  });
}

export function useMyLeave() {
  return useUserLeave();
}
