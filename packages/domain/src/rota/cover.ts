import {
  normalizeSearchText,
  sortBy,
  sumBy,
  toUserSummary,
  type UserSummary,
} from '../common';
import { formatDuration, getWeekRange, toInterval, toLocalDate } from '../time';
import {
  assessTransfer,
  type Schedule,
  type ShiftAssessment,
  type ShiftBlocker,
} from './schedule';
import { filterShiftsByStart, getScheduledMinutes } from './shift';
import type { ShiftSummary } from './types';
import { describeWarning } from './warning-text';

export interface CoverCandidate extends ShiftAssessment {
  user: UserSummary;
  /** Scheduled minutes in the week of the shift, at every site, without the shift. */
  weekMin: number;
}

/** Orders users by: no blocker, no warning, fewest minutes that week, name. */
export function rankCoverCandidates(
  schedules: Schedule[],
  shift: ShiftSummary,
  timezone: string,
): CoverCandidate[] {
  const week = toInterval(
    getWeekRange(toLocalDate(shift.start, timezone)),
    timezone,
  );
  return sortBy(
    schedules.map((schedule) => ({
      ...assessTransfer(schedule, shift),
      user: toUserSummary(schedule.user),
      weekMin: sumBy(
        filterShiftsByStart(schedule.shifts, week),
        getScheduledMinutes,
      ),
    })),
    ({ blocker }) => Number(blocker !== null),
    ({ warnings }) => Number(warnings.length > 0),
    ({ weekMin }) => weekMin,
    ({ user }) => normalizeSearchText(user.name),
  );
}

const BLOCKER_REASONS: Record<ShiftBlocker['code'], string> = {
  shift_overlap: 'Already working',
  shift_during_leave: 'On leave',
  shift_during_sickness: 'Off sick',
  shift_user_not_at_site: 'Doesn’t work at this site',
  shift_outside_employment: 'Not employed on that day',
};

/** Returns the reason for a candidate's rank, in the user's words. */
export function describeCoverCandidate({
  blocker,
  warnings,
  weekMin,
}: CoverCandidate): string {
  if (blocker?.code === 'shift_overlap')
    return `${BLOCKER_REASONS[blocker.code]} ${blocker.details.shiftText}`;
  if (blocker) return BLOCKER_REASONS[blocker.code];
  const hours = `${weekMin === 0 ? 'no shifts' : formatDuration(weekMin)} that week`;
  return [`Free, ${hours}`, ...warnings.map(describeWarning)].join('. ');
}
