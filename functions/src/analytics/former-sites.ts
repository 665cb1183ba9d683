import { includesFirstSite } from '@shiftlark/domain/analytics';
import { splitIntoChunks } from '@shiftlark/domain/common';
import type { Query } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { UserScheduleRecord } from '../db/collections/derived';
import { listRecords } from '../db/read';
import { MAX_DISJUNCTION_COUNT } from '../rota/shift-queries';
import type { ReportScope } from './scope';

const MOVED_USER_FIELDS = ['id', 'siteIds', 'formerSiteIds'] as const;
type MovedUser = Pick<UserScheduleRecord, (typeof MOVED_USER_FIELDS)[number]>;

/** Returns scopes, disjoint from `scope`, for the work at their former sites of the users whose first site is in `scope`. */
export async function listFormerSiteScopes(
  { db }: OrgContext,
  scope: ReportScope,
): Promise<ReportScope[]> {
  const { range, siteIds, userId } = scope;
  if (!siteIds?.length) return [];
  const users = await listRecords(
    db.userSchedules
      .where('siteIds', 'array-contains-any', siteIds)
      .where('hasFormerSites', '==', true)
      .select(...MOVED_USER_FIELDS) as Query<MovedUser, MovedUser>,
  );
  return users
    .filter(
      (user) =>
        includesFirstSite(scope, user) && user.id === (userId ?? user.id),
    )
    .flatMap(({ id, formerSiteIds }) =>
      splitIntoChunks(
        formerSiteIds.filter((siteId) => !siteIds.includes(siteId)),
        MAX_DISJUNCTION_COUNT,
      ).map((chunk) => ({ range, siteIds: chunk, userId: id })),
    );
}
