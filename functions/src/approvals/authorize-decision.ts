import { ApiError } from '@shiftlark/api';
import type { RequestContext } from '../context';
import { listSiteManagers } from '../org/team';

/** Returns whether no other manager shares a site with the caller. */
export async function isSoleManager(context: RequestContext): Promise<boolean> {
  const managers = await listSiteManagers(context, context.user.siteIds, 2);
  return managers.every(({ id }) => id === context.user.id);
}

export function createSelfDecisionError(): ApiError {
  return new ApiError(
    'self_decision_denied',
    "Another manager can decide the caller's item",
  );
}

/**
 * Throws `self_decision_denied` if the caller is in `subjectUserIds` and is not
 * the sole manager. The audit record must include the returned `isSelfDecision`.
 */
export async function authorizeDecision(
  context: RequestContext,
  subjectUserIds: string[],
): Promise<{ isSelfDecision: boolean }> {
  const isSelfDecision = subjectUserIds.includes(context.user.id);
  if (isSelfDecision && !(await isSoleManager(context)))
    throw createSelfDecisionError();
  return { isSelfDecision };
}

/** Returns whether the caller may decide the items of `userId`, who must be in their team. */
export async function canDecideForUser(
  context: RequestContext,
  userId: string,
): Promise<boolean> {
  return (
    context.user.role === 'manager' &&
    (userId !== context.user.id || isSoleManager(context))
  );
}
