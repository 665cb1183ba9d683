import { getMonthStart, type LocalDate } from '@shiftlark/domain/time';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  PeriodStepper,
  Row,
  Screen,
  SegmentedTabs,
  type ChoiceOption,
} from '@/components/common';
import { MyShifts, type RotaPeriod } from '@/components/rota/MyShifts';
import { OpenShiftList } from '@/components/rota/OpenShiftList';
import { SwapList } from '@/components/rota/SwapList';
import { useRouteState, useSession, useToday } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { openScreen } from '@/services/common';

type RotaTab = 'mine' | 'open' | 'swaps';

const PERIOD_OPTIONS: ChoiceOption<RotaPeriod>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function RotaScreen() {
  const { org, user } = useSession();
  const today = useToday();
  const [date, setDate] = useRouteState('date', today);
  const [requestedTab, setTab] = useRouteState<RotaTab>('tab', 'mine');
  const [period, setPeriod] = useState<RotaPeriod>('week');
  const incomingSwapCount = useHome({ enabled: false }).data?.rota
    .incomingSwapCount;

  const tabOptions: ChoiceOption<RotaTab>[] = [
    { value: 'mine', label: 'My shifts' },
  ];
  if (org.features.openShifts)
    tabOptions.push({ value: 'open', label: 'Open shifts' });
  if (org.features.swaps)
    tabOptions.push({
      value: 'swaps',
      label: 'Swaps',
      count: incomingSwapCount,
    });
  const tab = tabOptions.some(({ value }) => value === requestedTab)
    ? requestedTab
    : 'mine';

  /** A month lists its shifts from the selected date, so another month opens on its first. */
  function stepToDate(nextDate: LocalDate) {
    if (period === 'week') return setDate(nextDate);
    const monthStart = getMonthStart(nextDate);
    setDate(monthStart === getMonthStart(today) ? today : monthStart);
  }

  return (
    <Screen
      title="Rota"
      actions={
        <Row style={styles.actions}>
          {user.role === 'manager' && (
            <IconButton
              icon={Pencil}
              label="Edit the rota"
              onPress={() => openScreen('RotaEditor', { date })}
            />
          )}
          {tab === 'mine' && (
            <SegmentedTabs
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          )}
        </Row>
      }
      toolbar={
        <>
          {tabOptions.length > 1 && (
            <SegmentedTabs options={tabOptions} value={tab} onChange={setTab} />
          )}
          {tab === 'mine' && (
            <PeriodStepper period={period} date={date} onChange={stepToDate} />
          )}
        </>
      }
    >
      {tab === 'mine' && (
        <MyShifts period={period} date={date} onSelectDate={setDate} />
      )}
      {tab === 'open' && <OpenShiftList />}
      {tab === 'swaps' && <SwapList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: 10 } });
