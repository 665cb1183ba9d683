import { getClockState, getElapsedMinutes } from '@shiftlark/domain/clock';
import type { ShiftSummary } from '@shiftlark/domain/rota';
import { startTransition, useEffect, useState } from 'react';
import { useNow, useSession, useStore } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { EMPTY_CLOCK_DATA, type ClockData } from '@/services/clock/clock-data';
import type { ClockQueue } from '@/services/clock/clock-queue';
import {
  countRecentRejections,
  selectWorkPeriods,
} from '@/services/clock/clock-selectors';
import { getClockQueue } from '@/services/clock/get-clock-queue';

const NO_SHIFTS: ShiftSummary[] = [];

function useDerivedClockState(queue: ClockQueue, storedData: ClockData | null) {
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

/** The user's clock as this device knows it, queued events included. It makes no request. */
export function useClockState() {
  const queue = getClockQueue(useSession().user.id);
  return useDerivedClockState(queue, useStore(queue));
}

/** Updates in a transition, so that secondary content does not delay the response to a tap. */
export function useDeferredClockState() {
  const queue = getClockQueue(useSession().user.id);
  const [storedData, setStoredData] = useState(queue.getState);
  useEffect(() => {
    const copyData = () =>
      startTransition(() => setStoredData(queue.getState()));
    copyData();
    return queue.subscribe(copyData);
  }, [queue]);
  return useDerivedClockState(queue, storedData);
}

export type DeviceClock = ReturnType<typeof useClockState>;
