import {
  fromEpochMs,
  MS_PER_MINUTE,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionProvider';

/** Calls `listener` at each multiple of `intervalMs` and when the app returns to the foreground. */
function subscribeToTime(
  intervalMs: number,
  listener: (now: Instant) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
  }
  function handleTick() {
    clearTimeout(timer);
    listener(getCurrentTime());
    scheduleTick();
  }
  scheduleTick();
  const unsubscribeFromFocus = focusManager.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** The exact device time, for event handlers. */
export function getCurrentTime(): Instant {
  return fromEpochMs(Date.now());
}

/** The device time, updated every `intervalMs`. */
export function useNow(intervalMs = MS_PER_MINUTE): Instant {
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => subscribeToTime(intervalMs, setNow), [intervalMs]);
  return now;
}

export function useTimezone(): string {
  return useSession().org.timezone;
}

/** The date in the organisation's time zone. It re-renders only when the date changes. */
export function useToday(): LocalDate {
  const timezone = useTimezone();
  const [today, setToday] = useState(() =>
    toLocalDate(getCurrentTime(), timezone),
  );
  useEffect(
    () =>
      subscribeToTime(MS_PER_MINUTE, (now) =>
        setToday(toLocalDate(now, timezone)),
      ),
    [timezone],
  );
  return today;
}
