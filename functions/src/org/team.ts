import { sortByName } from '@shiftlark/domain/common';
import { sharesSite, type User } from '@shiftlark/domain/org';
import type { Query, Transaction } from 'firebase-admin/firestore';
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

/** A user record, or a copy of one. */
type TeamRecord = Pick<
  User,
  'id' | 'name' | 'siteIds' | 'status' | 'employmentEndDate'
>;

/** Restricts `query` to the users of `siteIds`, which must not be empty, with status `active`. */
export function filterSiteUsers<Item extends TeamRecord>(
  query: Query<Item, Item>,
  siteIds: string[],
): Query<Item, Item> {
  return query
    .where('siteIds', 'array-contains-any', siteIds)
    .where('status', '==', 'active');
}

/** Returns the users of `siteIds` with status `active`, sorted by name. Users past their leaving date are included. */
export async function listSiteUsers(
  { db }: OrgContext,
  siteIds: string[],
): Promise<User[]> {
  if (siteIds.length === 0) return [];
  const users = await listRecords(filterSiteUsers(db.users, siteIds));
  return sortByName(users, ({ name }) => name);
}

/** Reads from `query` at most `maxCount` active users of `siteIds`, and none past their leaving date. The result is sorted by name. */
export async function listCurrentRecords<Item extends TeamRecord>(
  { today }: OrgContext,
  query: Query<Item, Item>,
  siteIds: string[],
  maxCount?: number,
): Promise<Item[]> {
  if (siteIds.length === 0) return [];
  const siteQuery = filterSiteUsers(query, siteIds);
  const recordsById = new Map<string, Item>();
  for (const partQuery of [
    siteQuery.where('employmentEndDate', '==', null),
    siteQuery.where('employmentEndDate', '>=', today),
  ]) {
    if (recordsById.size === maxCount) break;
    const records = await listRecords(
      maxCount ? partQuery.limit(maxCount - recordsById.size) : partQuery,
    );
    for (const record of records) recordsById.set(record.id, record);
  }
  return sortByName([...recordsById.values()], ({ name }) => name);
}

/** `listSiteUsers` without the users past their leaving date. */
export function listCurrentUsers(
  context: OrgContext,
  siteIds: string[],
): Promise<User[]> {
  return listCurrentRecords(context, context.db.users, siteIds);
}

/** Returns the current managers of `siteIds`, or any `maxCount` of them. It takes no transaction, so that it locks no user record. */
export function listSiteManagers(
  context: OrgContext,
  siteIds: string[],
  maxCount?: number,
): Promise<User[]> {
  return listCurrentRecords(
    context,
    context.db.users.where('role', '==', 'manager'),
    siteIds,
    maxCount,
  );
}
