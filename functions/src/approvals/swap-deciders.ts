import { removeDuplicates } from '@shiftlark/domain/common';
import { sharesSite, type User } from '@shiftlark/domain/org';
import type { SwapRequest } from '@shiftlark/domain/rota';
import { Filter } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listSiteManagers } from '../org/team';
import { createSelfDecisionError } from './authorize-decision';

type SwapUser = Pick<User, 'id' | 'role' | 'siteIds'>;

/** A swap has two users, so at least one of this many managers is not part of it. */
const MANAGER_SAMPLE_SIZE = 3;

export function filterManagers(users: SwapUser[]): SwapUser[] {
  return users.filter(({ role }) => role === 'manager');
}

function listManagedSiteIds(users: SwapUser[]): string[] {
  return removeDuplicates(
    filterManagers(users).flatMap(({ siteIds }) => siteIds),
  );
}

/** Returns the sites whose managers can decide `swap`: those of its shifts, and those of a manager among its `users`. */
export function listApprovalSiteIds(
  swap: SwapRequest,
  users: SwapUser[],
): string[] {
  return removeDuplicates([...swap.siteIds, ...listManagedSiteIds(users)]);
}

/** Replaces the name of a user for whom `canReadSwapUser` is false. */
export const HIDDEN_USER_NAME = 'A colleague';

/** Returns whether `manager` may learn the name, absences and warnings of `user`, who is part of `swap`. */
export function canReadSwapUser(
  manager: User,
  swap: SwapRequest,
  user: Pick<User, 'siteIds'>,
): boolean {
  return sharesSite(manager, swap) || sharesSite(manager, user);
}

/** Returns whether a manager who is not one of `users` shares a site with a manager who is. */
async function hasUninvolvedManager(
  context: RequestContext,
  users: SwapUser[],
): Promise<boolean> {
  const managers = await listSiteManagers(
    context,
    listManagedSiteIds(users),
    MANAGER_SAMPLE_SIZE,
  );
  return managers.some((manager) => !users.some(({ id }) => id === manager.id));
}

/** `authorizeDecision` for a swap between `users`. Two managers may decide their own if they have no third. */
export async function authorizeSwapDecision(
  context: RequestContext,
  users: SwapUser[],
): Promise<{ isSelfDecision: boolean }> {
  const isSelfDecision = users.some(({ id }) => id === context.user.id);
  if (isSelfDecision && (await hasUninvolvedManager(context, users)))
    throw createSelfDecisionError();
  return { isSelfDecision };
}

/** Matches the accepted, unexpired swaps of the caller's sites, their own included. `user.siteIds` must not be empty. */
export function queryAcceptedSwaps({ db, user, now }: RequestContext) {
  return db.swapApprovals
    .where('approvalSiteIds', 'array-contains-any', user.siteIds)
    .where('expiresAt', '>', now);
}

/** Restricts `queryAcceptedSwaps` to the swaps that `authorizeSwapDecision` allows. */
export async function queryDecidableSwaps(context: RequestContext) {
  const { id, siteIds } = context.user;
  const query = queryAcceptedSwaps(context);
  const managers = await listSiteManagers(
    context,
    siteIds,
    MANAGER_SAMPLE_SIZE,
  );
  if (managers.length === 1) return query;
  if (managers.length === 2 && !(await hasUninvolvedManager(context, managers)))
    return query.where('managerKey', '!=', id);
  // Firestore allows one `!=` filter per query.
  return query
    .where('fromUserId', '!=', id)
    .where(
      Filter.or(
        Filter.where('toUserId', '<', id),
        Filter.where('toUserId', '>', id),
      ),
    );
}
