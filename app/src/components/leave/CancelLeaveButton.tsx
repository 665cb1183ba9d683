import { formatDays, type LeaveRequest } from '@shiftlark/domain/leave';
import { Button } from '@/components/common';
import { useCancelLeave } from '@/hooks/leave/useLeaveRequests';
import { requestConfirmation } from '@/services/common';

export function CancelLeaveButton({ request }: { request: LeaveRequest }) {
  const cancelLeave = useCancelLeave();
  const isApproved = request.status === 'approved';
  const noun = isApproved ? 'leave' : 'request';
  const refundText =
    request.type === 'holiday'
      ? ` and will get ${formatDays(request.days)} back`
      : '';

  async function confirmCancellation() {
    const confirmation = await requestConfirmation({
      title: `Cancel this ${noun}?`,
      message: isApproved
        ? `${request.userName} will be told${refundText}.`
        : 'You can ask for these dates again later.',
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
      note: isApproved ? { label: 'Note' } : undefined,
    });
    if (confirmation)
      cancelLeave.mutate({ requestId: request.id, note: confirmation.note });
  }

  return (
    <Button
      fill
      size="small"
      variant="outlined"
      tone="danger"
      label={`Cancel ${noun}`}
      isLoading={cancelLeave.isPending}
      onPress={confirmCancellation}
    />
  );
}
