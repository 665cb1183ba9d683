import { sumBy } from '@shiftlark/domain/common';
import type { Site } from '@shiftlark/domain/org';
import { formatDuration, getWeekStart } from '@shiftlark/domain/time';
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
  SelectSheet,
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
  site,
  onSelectSite,
}: {
  site: Site;
  onSelectSite: (siteId: string) => void;
}) {
  const { sites } = useSession();
  const [date, setDate] = useRouteState('date', useToday());
  const [isGrid, setIsGrid] = useState(true);
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const siteWeek = { siteId: site.id, weekStart: getWeekStart(date) };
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
        weekMin > 0 ? `${site.name} · ${formatDuration(weekMin)}` : site.name
      }
      actions={
        <>
          {sites.length > 1 && (
            <IconButton
              icon={MapPin}
              label="Change site"
              onPress={() => setIsChoosingSite(true)}
            />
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
        onPress: () => openScreen('ShiftForm', { siteId: site.id, date }),
      }}
      footer={
        <WeekActions
          key={site.id + siteWeek.weekStart}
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
        <RotaDayList siteId={site.id} date={date} />
      )}
      {isChoosingSite && (
        <SelectSheet
          title="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onSelect={onSelectSite}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </Screen>
  );
}

export function RotaEditorScreen() {
  const { sites } = useSession();
  const [siteId, setSiteId] = useRouteState('siteId', '');
  const site = sites.find(({ id }) => id === siteId) ?? sites[0];
  if (site) return <SiteRotaEditor site={site} onSelectSite={setSiteId} />;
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
