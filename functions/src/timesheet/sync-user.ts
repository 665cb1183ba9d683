import type { User } from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';
import { queryUserEntries } from './entry-queries';
import { saveTimeline } from './save-timeline';
import { loadTimeline } from './timeline';

/** Copies the user's name and sites to their clock state and to the entries that managers' lists show. */
export function syncTimesheetUser(
  context: OrgContext,
  user: User,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const timeline = await loadTimeline(context, transaction, user);
    if (!timeline.storedState) return;
    const query = queryUserEntries(context, user.id);
    const results = await Promise.all([
      listRecords(query.where('needsReview', '==', true), transaction),
      listRecords(query.where('status', '==', 'queried'), transaction),
    ]);
    await saveTimeline(timeline);
    for (const { id } of results.flat()) {
      transaction.update(context.db.timesheetEntries.doc(id), {
        userName: user.name,
        userSiteIds: user.siteIds,
      });
    }
  });
}
