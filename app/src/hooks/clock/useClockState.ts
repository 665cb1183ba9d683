import { getClockState, getElapsedMinutes } from '@shiftlark/domain/clock';
import type { ShiftSummary } from '@shiftlark/domain/rota';
import { useNow, useSession, useStore } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { EMPTY_CLOCK_DATA } from '@/services/clock/clock-data';
import {
  countRecentRejections,
  selectWorkPeriods,
} from '@/services/clock/clock-selectors';
import { getClockQueue } from '@/services/clock/get-clock-queue';

const NO_SHIFTS: ShiftSummary[] = [];

/** The user's clock as this device knows it, queued events included. It makes no request. */
export function useClockState() {
  const queue = getClockQueue(useSession().user.id);
  const storedData = useStore(queue);
  const shifts = useHome({ enabled: false }).data?.rota.shifts ?? NO_SHIFTS;
  const now = useNow();
  const data = storedData ?? EMPTY_CLOCK_DATA;
  const { workPeriod, expiredWorkPeriod } = selectWorkPeriods(
    data,
    shifts,
    now,
  );
  return {
    isLoaded: storedData !== null,
    state: getClockState(workPeriod),
    workPeriod,
    expiredWorkPeriod,
    workedMin: workPeriod ? getElapsedMinutes(workPeriod, now).workedMin : 0,
    queuedCount: data.queuedEvents.length,
    rejectedCount: countRecentRejections(data, now),
    queue,
    data,
    shifts,
    now,
  };
}

export type DeviceClock = ReturnType<typeof useClockState>;
