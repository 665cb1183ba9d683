import { addDays, toInstant } from '@shiftlark/domain/time';
import { useSyncExternalStore } from 'react';
import { getCurrentTime, useSession, useToday } from '@/hooks/common';
import { hasClockActivitySince } from '@/services/clock/clock-selectors';
import { getClockQueue } from '@/services/clock/get-clock-queue';

/** Returns whether a work period ran past the end of the user's leaving date, which was yesterday. */
export function useIsFinishingLastShift(): boolean {
  const { user, org } = useSession();
  const today = useToday();
  const queue = getClockQueue(user.id);
  return useSyncExternalStore(queue.subscribe, () => {
    const data = queue.getState();
    if (!data || user.employmentEndDate !== addDays(today, -1)) return false;
    const todayStart = toInstant({
      date: today,
      time: '00:00',
      timezone: org.timezone,
    });
    return hasClockActivitySince(data, todayStart, getCurrentTime());
  });
}
