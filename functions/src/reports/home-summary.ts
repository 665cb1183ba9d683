import type { RequestContext } from '../context';
import { countRecords } from '../db/read';

/** Refused sales are routine, so Home counts only incidents. */
export async function countUnreviewedIncidents({
  db,
  org,
  user,
}: RequestContext): Promise<number> {
  if (!org.features.incidents || user.siteIds.length === 0) return 0;
  return countRecords(
    db.reports
      .where('siteId', 'in', user.siteIds)
      .where('status', '==', 'submitted')
      .where('kind', '==', 'incident'),
  );
}
