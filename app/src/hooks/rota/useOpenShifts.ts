import {
  describeWarning,
  formatShift,
  type Shift,
  type ShiftWarning,
} from '@shiftlark/domain/rota';
import {
  useApi,
  useApiMutation,
  usePagedQuery,
  useTimezone,
} from '@/hooks/common';
import { requestConfirmation } from '@/services/common';

export function useOpenShifts() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'open'],
    fetchPage: (cursor) => api.listOpenShifts({ cursor }),
  });
}

export function usePickUpShift() {
  const api = useApi();
  const timezone = useTimezone();
  const { mutate, isPending, variables } = useApiMutation({
    mutationFn: api.pickUpShift,
    areas: ['rota'],
    successText: 'Added to your rota',
  });
  return {
    pendingShiftId: isPending ? variables?.shiftId : undefined,
    async confirmPickUp(shift: Shift, warnings: ShiftWarning[]) {
      const confirmation = await requestConfirmation({
        title: 'Pick up this shift?',
        message: [
          formatShift(shift, timezone),
          ...warnings.map(describeWarning),
        ].join('\n\n'),
        confirmLabel: warnings.length > 0 ? 'Pick up anyway' : 'Pick up',
      });
      if (confirmation) mutate({ shiftId: shift.id, version: shift.version });
    },
  };
}
