import { QueryView, ScrollScreen } from '@/components/common';
import { BalanceTabs } from '@/components/leave/BalanceTabs';
import { useUserLeave } from '@/hooks/leave/useMyLeave';
import type { ScreenProps } from '@/services/common';

export function LeaveBalanceScreen({ route }: ScreenProps<'LeaveBalance'>) {
  const { userId, date } = route.params;
  const query = useUserLeave(userId);
  return (
    <ScrollScreen
      title="Holiday balance"
      subtitle={query.data?.profile.name}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ balances }) => (
          <BalanceTabs balances={balances} initialDate={date} />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
