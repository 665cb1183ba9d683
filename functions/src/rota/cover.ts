import {
  rankCoverCandidates,
  type CoverCandidate,
  type Shift,
  type ShiftSummary,
} from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import { getShiftRetentionStart } from '../derived/user-schedules';
import { listCurrentRecords } from '../org/team';
import { loadTeamSchedules, toSchedules } from './derived-schedules';
import { getScheduleInterval, getShiftWeeks } from './schedule-ranges';

/** Ranks the other users of the site of `shift`. Only that site's managers may see the result. */
export async function listCoverCandidates(
  context: OrgContext,
  shift: ShiftSummary & Pick<Shift, 'userId'>,
): Promise<CoverCandidate[]> {
  const { db, org } = context;
  const copies = (
    await listCurrentRecords(context, db.userSchedules, [shift.siteId])
  ).filter(({ id }) => id !== shift.userId);
  const weeks = getShiftWeeks(context, [shift]);
  const isRetained =
    getScheduleInterval(weeks, org.timezone).start >=
    getShiftRetentionStart(context);
  return rankCoverCandidates(
    isRetained
      ? toSchedules(context, copies, [shift])
      : await loadTeamSchedules(context, copies, weeks),
    shift,
    org.timezone,
  );
}
