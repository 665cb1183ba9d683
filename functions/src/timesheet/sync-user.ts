import type { User } from '@shiftlark/domain/org';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { queryUserEntries } from './entry-queries';
import { saveTimeline } from './save-timeline';
import { loadTimeline } from './timeline';

/** Copies the user's name and sites to their clock state and to the entries and rejected events that managers' lists show. */
export function syncTimesheetUser(
  context: OrgContext,
  user: User,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const timeline = await loadTimeline(context, transaction, user);
    if (!timeline.storedState) return;
    const entryQuery = queryUserEntries(context, user.id);
    const rejectedEventQuery = context.db.clockEvents
      .where('userId', '==', user.id)
      .where('syncState', '==', 'rejected');
    const results = await Promise.all([
      transaction.get(entryQuery.where('needsReview', '==', true)),
      transaction.get(entryQuery.where('status', '==', 'queried')),
      transaction.get(rejectedEventQuery),
    ]);
    await saveTimeline(timeline);
    for (const { ref } of results.flatMap<DocumentSnapshot>(({ docs }) => docs))
      transaction.update(ref, {
        userName: user.name,
        userSiteIds: user.siteIds,
      });
  });
}
