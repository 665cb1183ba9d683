import { QueryFallbackScreen } from '@/components/common';
import { LeaveForm } from '@/components/leave/LeaveForm';
import { useUserLeave } from '@/hooks/leave/useMyLeave';
import type { ScreenProps } from '@/services/common';

export function NewLeaveRequestScreen({
  route,
}: ScreenProps<'NewLeaveRequest'>) {
  const userId = route.params?.userId;
  const query = useUserLeave(userId);
  const title = userId ? 'Record leave' : 'Request time off';
  if (!query.data) return <QueryFallbackScreen title={title} query={query} />;
  return (
    <LeaveForm
      title={title}
      leave={query.data}
      isRecording={userId !== undefined}
    />
  );
}
