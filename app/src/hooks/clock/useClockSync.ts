import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import {
  useAdapters,
  useApi,
  useIsForeground,
  useIsOnline,
  useSession,
  useTimezone,
} from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { buildLiveActivityContent } from '@/services/clock/live-activity-content';
import { retryWithBackoff } from '@/services/clock/retry-with-backoff';
import { invalidateAreas } from '@/services/common';
import { useDeferredClockState, type DeviceClock } from './useClockState';

/** For side effects whose failure must not affect clocking. Each runs again on the next change. */
function runIgnoringFailure(operation: () => Promise<unknown>): void {
  Promise.resolve()
    .then(operation)
    .catch(() => undefined);
}

function useServerStatus({ queue }: DeviceClock): void {
  const { data, dataUpdatedAt } = useHome({ enabled: false });
  const status = data?.clock;
  useEffect(() => {
    runIgnoringFailure(() =>
      status ? queue.applyStatus(status) : queue.loadData(),
    );
  }, [queue, status, dataUpdatedAt]);
}

/** Sends the queue after each tap, on reconnect and on foreground. */
function useQueueDelivery({ queue, data }: DeviceClock): void {
  const api = useApi();
  const userId = useSession().user.id;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const lastQueuedId = data.queuedEvents.at(-1)?.id;
  useEffect(() => {
    if (!lastQueuedId) return;
    return retryWithBackoff(async () => {
      await queue.flushEvents({ userId, api });
      void invalidateAreas(queryClient, ['timesheet', 'approvals']);
    });
  }, [queue, userId, api, queryClient, lastQueuedId, isOnline, isForeground]);
}

function useBackgroundDelivery({ isLoaded, queuedCount }: DeviceClock): void {
  const { backgroundDelivery } = useAdapters();
  useEffect(() => {
    if (!isLoaded) return;
    if (queuedCount === 0)
      return runIgnoringFailure(() => backgroundDelivery.cancelDelivery());
    // `inactive` counts: an app closed from the iOS app switcher may never see `background`.
    function handleAppState(appState: AppStateStatus) {
      if (appState !== 'active')
        runIgnoringFailure(() =>
          backgroundDelivery.scheduleDelivery(queuedCount),
        );
    }
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [backgroundDelivery, isLoaded, queuedCount]);
}

function useLiveActivity({ isLoaded, workPeriod, shifts }: DeviceClock): void {
  const { liveActivityController: controller } = useAdapters();
  const isForeground = useIsForeground();
  const timezone = useTimezone();
  const content =
    workPeriod && buildLiveActivityContent(workPeriod, shifts, timezone);
  const { title, subtitle = '', timerStartAt = null } = content ?? {};
  useEffect(() => {
    if (!isLoaded) return;
    runIgnoringFailure(() =>
      title
        ? controller.showActivity({ title, subtitle, timerStartAt })
        : controller.endActivity(),
    );
  }, [controller, isLoaded, title, subtitle, timerStartAt, isForeground]);
}

/** Keeps the device's clock, the server and the Lock Screen consistent while a user is signed in. */
export function useClockSync(): void {
  const clock = useDeferredClockState();
  useServerStatus(clock);
  useQueueDelivery(clock);
  useBackgroundDelivery(clock);
  useLiveActivity(clock);
}
