import {
  listEnabledReportKinds,
  type ReportKind,
} from '@shiftlark/domain/reports';
import { useState } from 'react';
import { HeaderSelect, Screen, SegmentedTabs } from '@/components/common';
import { MyReportList } from '@/components/reports/MyReportList';
import { TeamReportList } from '@/components/reports/TeamReportList';
import { useRouteState, useSession } from '@/hooks/common';

const TAB_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
] as const;

const KIND_OPTIONS = [
  { value: undefined, label: 'All types' },
  { value: 'incident', label: 'Incidents' },
  { value: 'refused_sale', label: 'Refused sales' },
] as const;

export function ReportsScreen() {
  const { user, org } = useSession();
  const isManager = user.role === 'manager';
  const [tab, setTab] = useRouteState<'mine' | 'team'>('tab', 'mine');
  const [kind, setKind] = useState<ReportKind>();
  const kinds = listEnabledReportKinds(org.features);
  const isTeamTab = isManager && tab === 'team';
  const hasKindFilter = isTeamTab && kinds.length > 1;
  return (
    <Screen
      title="Reports"
      subtitle={
        hasKindFilter ? (
          <HeaderSelect
            title="Type"
            options={KIND_OPTIONS}
            value={kind}
            onSelect={setKind}
          />
        ) : undefined
      }
      toolbar={
        isManager && (
          <SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
        )
      }
    >
      {isTeamTab ? (
        <TeamReportList kind={hasKindFilter ? kind : kinds[0]} />
      ) : (
        <MyReportList />
      )}
    </Screen>
  );
}
