import type { Shift, SwapRequest } from '@shiftlark/domain/rota';
import { declareCollection } from './declare-collection';

export interface ShiftRecord extends Shift {
  /** `getScheduledMinutes(shift)`, stored so that an aggregation query can sum it. */
  scheduledMin: number;
}

/** The document id is `{userId}_{weekStart}`. */
export interface UserWeekRecord {
  /** Copies of the user's drafts and published shifts in and around the week. A reminder does not update `remindedAt` here. */
  shiftsById?: Record<string, Shift>;
}

export const rotaCollections = {
  shifts: declareCollection<ShiftRecord>(),
  swapRequests: declareCollection<SwapRequest>(),
  userWeeks: declareCollection<UserWeekRecord>(),
};
