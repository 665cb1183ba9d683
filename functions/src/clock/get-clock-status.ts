import {
  getUnexpiredWorkPeriod,
  INITIAL_CLOCK_STATUS,
  type ClockStatus,
} from '@shiftlark/domain/clock';
import type { Instant } from '@shiftlark/domain/time';
import { toOpenWorkPeriod } from '@shiftlark/domain/timesheet';
import type { RequestContext } from '../context';
import type { ClockStateRecord } from '../db/collections/clock';
import { findRecord } from '../db/read';
import { applyCurrentSchedule } from '../timesheet/timeline';

export function toClockStatus(
  state: ClockStateRecord | undefined,
  now: Instant,
): ClockStatus {
  if (!state) return INITIAL_CLOCK_STATUS;
  const { revision, latestEntry, recentEvents } = state;
  return {
    revision,
    workPeriod: getUnexpiredWorkPeriod(
      latestEntry && toOpenWorkPeriod(latestEntry),
      now,
    ),
    recentEvents,
  };
}

export async function getClockStatus(
  context: RequestContext,
): Promise<ClockStatus> {
  const { db, user, now } = context;
  const state = await findRecord(db.clockStates.doc(user.id));
  // Between the stored expiry and the next run of the scheduled function, the current rota decides.
  if (
    state?.latestEntry?.status === 'running' &&
    now >= state.latestEntry.expiresAt
  ) {
    return toClockStatus(
      {
        ...state,
        latestEntry: await applyCurrentSchedule(context, state.latestEntry),
      },
      now,
    );
  }
  return toClockStatus(state, now);
}
