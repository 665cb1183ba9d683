import type { RouteInput } from '@shiftlark/api';
import { ABSENCE_AREAS } from '@shiftlark/domain/leave';
import { useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';

/** Keyed under `rota`: the detail lists shifts, and every change of absence also invalidates that area. */
export function useLeaveRequest(requestId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'leaveRequest', requestId],
    queryFn: () => api.getLeaveRequest({ requestId }),
  });
}

/** Keyed under `rota`, like `useLeaveRequest`. */
export function useLeaveApprovals() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'leaveApprovals'],
    fetchPage: (cursor) => api.listLeaveApprovals({ cursor }),
  });
}

/** With `userId`, a manager records approved leave for that user. */
export function useCreateLeave(userId?: string) {
  const api = useApi();
  return useApiMutation({
    mutationFn: (input: RouteInput<'requestLeave'>) =>
      userId ? api.recordLeave({ ...input, userId }) : api.requestLeave(input),
    areas: ABSENCE_AREAS,
    successText: userId ? 'Leave recorded' : 'Request sent',
  });
}

export function useDecideLeave() {
  return useApiMutation({
    mutationFn: useApi().decideLeaveRequest,
    areas: ABSENCE_AREAS,
    successText: ({ status }) => `Leave ${status}`,
  });
}

export function useCancelLeave() {
  return useApiMutation({
    mutationFn: useApi().cancelLeaveRequest,
    areas: ABSENCE_AREAS,
    successText: 'Leave cancelled',
  });
}
