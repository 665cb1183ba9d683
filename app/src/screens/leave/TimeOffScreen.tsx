import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import {
  ActionCards,
  QueryView,
  ScrollScreen,
  SegmentedTabs,
  type ActionCardItem,
} from '@/components/common';
import { BalanceCard } from '@/components/leave/BalanceCard';
import { SicknessCard } from '@/components/leave/SicknessCard';
import { TimeOffSections } from '@/components/leave/TimeOffSections';
import { useMyLeave } from '@/hooks/leave/useMyLeave';
import { openScreen } from '@/services/common';

const YEAR_OPTIONS = [
  { value: 0, label: 'This year' },
  { value: 1, label: 'Next year' },
] as const;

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
  const [yearIndex, setYearIndex] = useState<0 | 1>(0);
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
            <SegmentedTabs
              label="Leave year"
              options={YEAR_OPTIONS}
              value={yearIndex}
              onChange={setYearIndex}
            />
            <BalanceCard balance={leave.balances[yearIndex]} />
            <ActionCards actions={ACTIONS} />
            <TimeOffSections leave={leave} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
