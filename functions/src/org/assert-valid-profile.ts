import { ApiError } from '@shiftlark/api';
import { findProfileViolations, type UserProfile } from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { createNotFoundError, listRecordsByIds } from '../db/read';

/** Sites are never deleted, so they are read without a transaction. */
export async function assertValidProfile(
  { db, today }: OrgContext,
  profile: UserProfile,
): Promise<void> {
  const [violation] = findProfileViolations(profile, today);
  if (violation) {
    const { code, field } = violation;
    throw new ApiError(code, `Field "${field}" violates rule ${code}`, {
      field,
    });
  }
  const sites = await listRecordsByIds(db.sites, profile.siteIds);
  if (sites.length < profile.siteIds.length) throw createNotFoundError();
}
