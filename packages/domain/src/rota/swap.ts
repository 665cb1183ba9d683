import type { Instant } from '../time';
import {
  assessTransfer,
  excludeDrafts,
  excludeShift,
  findAssignmentBlocker,
  type Schedule,
  type ShiftAssessment,
  type ShiftBlocker,
} from './schedule';
import { hasSameSlot, toShiftSummary } from './shift';
import type {
  ScheduleShift,
  Shift,
  ShiftSummary,
  SwapRequest,
  SwapStatus,
} from './types';

export type SwapTerms = Pick<
  SwapRequest,
  'fromUserId' | 'toUserId' | 'fromShift' | 'toShift'
>;

export function createSwapRequest(
  id: string,
  { fromUserId, toUserId, fromShift, toShift }: SwapTerms,
  now: Instant,
): SwapRequest {
  return {
    id,
    fromShiftId: fromShift.id,
    toShiftId: toShift.id,
    fromUserId,
    toUserId,
    status: 'proposed',
    userIds: [fromUserId, toUserId],
    siteIds: [fromShift.siteId, toShift.siteId],
    fromShift: toShiftSummary(fromShift),
    toShift: toShiftSummary(toShift),
    expiresAt:
      fromShift.start < toShift.start ? fromShift.start : toShift.start,
    rejectReason: null,
    deciderName: null,
    decisionNote: '',
    createdAt: now,
    updatedAt: now,
  };
}

/** `expired` is derived from `now` and never stored. */
export function getSwapState(
  { status, expiresAt }: SwapRequest,
  now: Instant,
): SwapStatus | 'expired' {
  return (status === 'proposed' || status === 'accepted') && expiresAt <= now
    ? 'expired'
    : status;
}

export function isSwapPending(swap: SwapRequest, now: Instant): boolean {
  return ['proposed', 'accepted'].includes(getSwapState(swap, now));
}

export function isShiftSwappable(
  { status, start }: ScheduleShift,
  now: Instant,
): boolean {
  return status === 'published' && start > now;
}

/** `userId` must be one of the swap's two users. */
export function getSwapSides(
  { fromUserId, fromShift, toShift }: SwapTerms,
  userId: string,
): { givenShift: ShiftSummary; receivedShift: ShiftSummary } {
  return userId === fromUserId
    ? { givenShift: fromShift, receivedShift: toShift }
    : { givenShift: toShift, receivedShift: fromShift };
}

/** Returns the shift that the user of `schedule` gives, if they still hold it as proposed. */
export function findGivenShift(
  schedule: Schedule<Shift>,
  terms: SwapTerms,
  now: Instant,
): Shift | undefined {
  const { givenShift } = getSwapSides(terms, schedule.user.id);
  return schedule.shifts.find(
    (shift) =>
      shift.id === givenShift.id &&
      hasSameSlot(shift, givenShift) &&
      isShiftSwappable(shift, now),
  );
}

/** Assesses the swap for the user of `schedule`. Only that user and managers may see the result. */
export function assessSwap(
  schedule: Schedule,
  terms: SwapTerms,
): ShiftAssessment {
  const { givenShift, receivedShift } = getSwapSides(terms, schedule.user.id);
  return assessTransfer(
    excludeShift(excludeDrafts(schedule), givenShift.id),
    receivedShift,
  );
}

/** Checks what the proposer may know, which excludes the colleague's absences and drafts. */
export function findOfferBlocker(
  proposer: Schedule,
  colleague: Schedule,
  terms: SwapTerms,
): ShiftBlocker | null {
  const colleagueBlocker = findAssignmentBlocker(
    excludeShift(excludeDrafts(colleague), terms.toShift.id),
    [terms.fromShift],
  );
  // Employment dates are private as well; acceptance checks them.
  const isPrivate = colleagueBlocker?.code === 'shift_outside_employment';
  return (
    assessSwap(proposer, terms).blocker ?? (isPrivate ? null : colleagueBlocker)
  );
}
