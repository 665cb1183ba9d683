import { Screen, SegmentedTabs } from '@/components/common';
import { MyReportList } from '@/components/reports/MyReportList';
import { TeamReportList } from '@/components/reports/TeamReportList';
import { useRouteState, useSession } from '@/hooks/common';

const TAB_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
] as const;

export function ReportsScreen() {
  const isManager = useSession().user.role === 'manager';
  const [tab, setTab] = useRouteState<'mine' | 'team'>('tab', 'mine');
  return (
    <Screen
      title="Reports"
      toolbar={
        isManager && (
          <SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
        )
      }
    >
      {isManager && tab === 'team' ? <TeamReportList /> : <MyReportList />}
    </Screen>
  );
}
