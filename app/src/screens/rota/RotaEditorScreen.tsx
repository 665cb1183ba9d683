import { formatHours } from '@shiftlark/domain/analytics';
import { sumBy } from '@shiftlark/domain/common';
import { getWeekStart } from '@shiftlark/domain/time';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import {
  EmptyState,
  IconButton,
  Notice,
  PeriodStepper,
  Screen,
  SiteSelect,
  StatusPill,
} from '@/components/common';
import { DayHeaders } from '@/components/rota/DayHeaders';
import { RotaDayList } from '@/components/rota/RotaDayList';
import { RotaGrid } from '@/components/rota/RotaGrid';
import { WeekActions } from '@/components/rota/WeekActions';
import { useRouteState, useSession, useToday } from '@/hooks/common';
import { useRotaRows, useRotaWeek } from '@/hooks/rota/useRotaEditor';
import { openScreen } from '@/services/common';

const TITLE = 'Rota Editor';

function SiteRotaEditor({
  siteId,
  onSelectSite,
}: {
  siteId: string;
  onSelectSite: (siteId: string | undefined) => void;
}) {
  const [date, setDate] = useRouteState('date', useToday());
  const [isGrid, setIsGrid] = useState(true);
  const siteWeek = { siteId, weekStart: getWeekStart(date) };
  const rowsQuery = useRotaRows(siteWeek, isGrid);
  // Whole-site totals load after the first rows, so that they never delay them.
  const weekQuery = useRotaWeek(siteWeek, !rowsQuery.isLoading);
  const week = weekQuery.data;
  const weekMin = sumBy(
    week?.dayTotals ?? [],
    ({ scheduledMin }) => scheduledMin,
  );

  return (
    <Screen
      title={TITLE}
      subtitle={
        <SiteSelect isRequired value={siteId} onSelect={onSelectSite} />
      }
      actions={
        <>
          {weekMin > 0 && (
            <StatusPill tone="neutral" label={formatHours(weekMin)} />
          )}
          <IconButton
            icon={isGrid ? List : LayoutGrid}
            label={isGrid ? 'Show day list' : 'Show week grid'}
            onPress={() => setIsGrid(!isGrid)}
          />
        </>
      }
      toolbar={
        <>
          <PeriodStepper period="week" date={date} onChange={setDate} />
          {weekQuery.isError && !rowsQuery.isError && (
            <Notice
              tone="neutral"
              message="Couldn’t update the totals and open shifts."
              action={{ label: 'Retry', onPress: weekQuery.refetch }}
            />
          )}
        </>
      }
      fab={{
        label: 'New shift',
        onPress: () => openScreen('ShiftForm', { siteId, date }),
      }}
      footer={
        <WeekActions
          key={siteId + siteWeek.weekStart}
          siteWeek={siteWeek}
          draftCount={week?.draftCount}
        />
      }
    >
      <DayHeaders
        weekStart={siteWeek.weekStart}
        dayTotals={week?.dayTotals}
        selectedDate={isGrid ? null : date}
        onSelect={(selectedDate) => {
          setIsGrid(!isGrid && selectedDate === date);
          setDate(selectedDate);
        }}
      />
      {isGrid ? (
        <RotaGrid
          {...siteWeek}
          query={rowsQuery}
          unassignedShifts={week?.unassignedShifts ?? []}
          refetchTotals={weekQuery.refetch}
        />
      ) : (
        <RotaDayList siteId={siteId} date={date} />
      )}
    </Screen>
  );
}

export function RotaEditorScreen() {
  const { siteIds } = useSession().user;
  const [selectedId, setSelectedId] = useRouteState('siteId', siteIds[0]);
  const siteId = siteIds.find((id) => id === selectedId) ?? siteIds[0];
  if (siteId)
    return <SiteRotaEditor siteId={siteId} onSelectSite={setSelectedId} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={MapPin}
        title="No sites yet"
        message="Ask your admin to add you to a site."
      />
    </Screen>
  );
}
