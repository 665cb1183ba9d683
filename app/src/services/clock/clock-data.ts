import type {
  ClockEventPayload,
  ClockEventResult,
  ClockEventSummary,
  ClockStatus,
  OpenWorkPeriod,
} from '@shiftlark/domain/clock';
import { indexById, sortBy } from '@shiftlark/domain/common';

const MAX_ANSWERED_EVENT_COUNT = 60;

/** One user's queue and clock state. They are stored as one value, so that they change atomically. */
export interface ClockData {
  formatVersion: 1;
  /** In the order of creation. */
  queuedEvents: ClockEventPayload[];
  /** Sent and rejected events, oldest first. */
  answeredEvents: ClockEventSummary[];
  /** The `ClockStatus.revision` of `serverWorkPeriod`. */
  revision: number;
  serverWorkPeriod: OpenWorkPeriod | null;
}

export const EMPTY_CLOCK_DATA: ClockData = {
  formatVersion: 1,
  queuedEvents: [],
  answeredEvents: [],
  revision: 0,
  serverWorkPeriod: null,
};

/** Dequeues exactly the events that the server has answered, and adopts `status` unless it is stale. */
export function applyServerResponse(
  data: ClockData,
  status: ClockStatus,
  results: ClockEventResult[] = [],
): ClockData {
  if (results.length === 0 && status.revision <= data.revision) return data;
  const resultsById = indexById(results);
  const deliveredEvents = data.queuedEvents.flatMap(
    ({ id, siteId, type, at, method }) => {
      const result = resultsById.get(id);
      return result ? [{ siteId, type, at, method, ...result }] : [];
    },
  );
  const answeredEventsById = indexById([
    ...data.answeredEvents,
    ...deliveredEvents,
    ...status.recentEvents,
  ]);
  return {
    ...data,
    queuedEvents: data.queuedEvents.filter(
      ({ id }) => !answeredEventsById.has(id),
    ),
    answeredEvents: sortBy(
      [...answeredEventsById.values()],
      ({ at }) => at,
    ).slice(-MAX_ANSWERED_EVENT_COUNT),
    ...(status.revision >= data.revision && {
      revision: status.revision,
      serverWorkPeriod: status.workPeriod,
    }),
  };
}
