import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState } from 'react';
import { Button, FilterChips, Screen } from '@/components/common';
import { LeaveApprovalList } from '@/components/leave/LeaveApprovalList';
import { SwapApprovalList } from '@/components/rota/SwapApprovalList';
import { TimesheetApprovalList } from '@/components/timesheet/TimesheetApprovalList';
import { useRouteState, useSession } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { openScreen } from '@/services/common';

const TABS = [
  { value: 'timesheets', label: 'Timesheets', List: TimesheetApprovalList },
  { value: 'leave', label: 'Leave', List: LeaveApprovalList },
  { value: 'swaps', label: 'Swaps', List: SwapApprovalList },
] as const;

export function ApprovalsScreen() {
  const { features } = useSession().org;
  const counts = useHome().data?.team?.approvalCounts;
  const tabs = TABS.filter(
    ({ value }) => value !== 'swaps' || features.swaps,
  ).map((tab) => ({ ...tab, count: counts?.[tab.value] }));
  const [initialValue] = useState(tabs.find(({ count }) => count)?.value);
  const [selectedValue, setSelectedValue] = useRouteState('tab', initialValue);
  const { value, List } =
    tabs.find((tab) => tab.value === selectedValue) ?? TABS[0];
  return (
    <Screen
      title="Approvals"
      actions={
        value === 'timesheets' && (
          <Button
            icon={ClockAlert}
            label="Follow up"
            variant="text"
            size="small"
            onPress={() => openScreen('TimesheetFollowUp')}
          />
        )
      }
      toolbar={
        <FilterChips
          label="Type"
          options={tabs}
          value={value}
          onChange={setSelectedValue}
        />
      }
    >
      <List />
    </Screen>
  );
}
