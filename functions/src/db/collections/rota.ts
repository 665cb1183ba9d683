import type { Shift, SwapRequest } from '@shiftlark/domain/rota';
import { declareCollection } from './declare-collection';

export interface ShiftRecord extends Shift {
  /** `getScheduledMinutes(shift)`, stored so that an aggregation query can sum it. */
  scheduledMin: number;
}

export const rotaCollections = {
  shifts: declareCollection<ShiftRecord>(),
  swapRequests: declareCollection<SwapRequest>(),
};
