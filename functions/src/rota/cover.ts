import {
  rankCoverCandidates,
  type CoverCandidate,
  type Shift,
  type ShiftSummary,
} from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import { getShiftWeeks, loadTeamSchedules } from './schedules';
import { listCurrentStaff } from './site-staff';

/** Ranks the other users of the site of `shift`. Only that site's managers may see the result. */
export async function listCoverCandidates(
  context: OrgContext,
  shift: ShiftSummary & Pick<Shift, 'userId'>,
): Promise<CoverCandidate[]> {
  const users = await listCurrentStaff(context, shift.siteId, [shift.userId]);
  return rankCoverCandidates(
    await loadTeamSchedules(context, users, getShiftWeeks(context, [shift])),
    shift,
    context.org.timezone,
  );
}
