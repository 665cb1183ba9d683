import type { User } from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { listCurrentUsers } from '../org/team';

/** Returns the users of `siteId` who have not left, except `excludedIds`, sorted by name. */
export async function listCurrentStaff(
  context: OrgContext,
  siteId: string,
  excludedIds: (string | null)[] = [],
): Promise<User[]> {
  const excludedIdSet = new Set(excludedIds);
  const users = await listCurrentUsers(context, [siteId]);
  return users.filter((user) => !excludedIdSet.has(user.id));
}
