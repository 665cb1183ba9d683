import { sortByName } from '@shiftlark/domain/common';
import {
  hasEmploymentEnded,
  sharesSite,
  type User,
} from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { createNotFoundError, getRecord, listRecords } from '../db/read';

/** Returns the caller's sites, or only `siteId`; throws `not_found` if that is not one of them. */
export function resolveSiteIds(
  { user }: RequestContext,
  siteId?: string,
): string[] {
  if (siteId === undefined) return user.siteIds;
  if (!user.siteIds.includes(siteId)) throw createNotFoundError();
  return [siteId];
}

/**
 * Returns the caller, or for a manager a user who shares a site, in any status; otherwise
 * throws `not_found`. The caller's record is read again only with `transaction`.
 */
export async function getTeamUser(
  { db, user }: RequestContext,
  userId = user.id,
  transaction?: Transaction,
): Promise<User> {
  if (userId === user.id && !transaction) return user;
  return getRecord(
    db.users.doc(userId),
    (candidate) =>
      candidate.id === user.id ||
      (user.role === 'manager' && sharesSite(user, candidate)),
    transaction,
  );
}

/** Returns the users of `siteIds` with status `active`, sorted by name. Users past their leaving date are included. */
export async function listSiteUsers(
  { db }: OrgContext,
  siteIds: string[],
): Promise<User[]> {
  if (siteIds.length === 0) return [];
  const users = await listRecords(
    db.users
      .where('siteIds', 'array-contains-any', siteIds)
      .where('status', '==', 'active'),
  );
  return sortByName(users, ({ name }) => name);
}

/** `listSiteUsers` without the users past their leaving date. */
export async function listCurrentUsers(
  context: OrgContext,
  siteIds: string[],
): Promise<User[]> {
  const users = await listSiteUsers(context, siteIds);
  return users.filter((user) => !hasEmploymentEnded(user, context.today));
}

/** Returns the current managers of `siteIds`. It takes no transaction, so that it locks no user record. */
export async function listSiteManagers(
  { db, today }: OrgContext,
  siteIds: string[],
): Promise<User[]> {
  if (siteIds.length === 0) return [];
  const managers = await listRecords(
    db.users
      .where('siteIds', 'array-contains-any', siteIds)
      .where('status', '==', 'active')
      .where('role', '==', 'manager'),
  );
  return managers.filter((manager) => !hasEmploymentEnded(manager, today));
}
