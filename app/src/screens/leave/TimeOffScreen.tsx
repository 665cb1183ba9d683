import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import {
  ActionCards,
  QueryView,
  ScrollScreen,
  type ActionCardItem,
} from '@/components/common';
import { BalanceTabs } from '@/components/leave/BalanceTabs';
import { SicknessCard } from '@/components/leave/SicknessCard';
import { TimeOffSections } from '@/components/leave/TimeOffSections';
import { useMyLeave } from '@/hooks/leave/useMyLeave';
import { openScreen } from '@/services/common';

export const REQUEST_LEAVE_ACTION = {
  title: 'Request time off',
  icon: TreePalm,
  tone: 'pink',
} as const;
export const REPORT_SICKNESS_ACTION = {
  title: 'Report sickness',
  icon: Thermometer,
  tone: 'primary',
} as const;

const ACTIONS: ActionCardItem[] = [
  { ...REQUEST_LEAVE_ACTION, onPress: () => openScreen('NewLeaveRequest') },
  { ...REPORT_SICKNESS_ACTION, onPress: () => openScreen('NewSicknessReport') },
];

export function TimeOffScreen() {
  const query = useMyLeave();
  return (
    <ScrollScreen title="Time Off" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(leave) => (
          <>
            {leave.sicknessReports
              .filter(({ status }) => status === 'open')
              .map((report) => (
                <SicknessCard
                  key={report.id}
                  report={report}
                  onPress={() =>
                    openScreen('SicknessReport', { reportId: report.id })
                  }
                />
              ))}
            <BalanceTabs balances={leave.balances} />
            <ActionCards actions={ACTIONS} />
            <TimeOffSections leave={leave} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
