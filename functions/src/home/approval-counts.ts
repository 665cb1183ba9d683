import type { TeamSummary } from '@shiftlark/domain/home';
import type { RequestContext } from '../context';
import { countLeaveApprovals } from '../leave/home-summary';
import { countSwapApprovals } from '../rota/home-summary';
import { countTimesheetApprovals } from '../timesheet/home-summary';

export async function getApprovalCounts(
  context: RequestContext,
): Promise<TeamSummary['approvalCounts']> {
  const [timesheets, leave, swaps] = await Promise.all([
    countTimesheetApprovals(context),
    countLeaveApprovals(context),
    countSwapApprovals(context),
  ]);
  return { timesheets, leave, swaps };
}
