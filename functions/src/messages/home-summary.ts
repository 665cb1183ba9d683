import type { MessagesSummary } from '@shiftlark/domain/messages';
import type { RequestContext } from '../context';
import { countRecords, findRecord } from '../db/read';

export async function getMessagesSummary({
  db,
  user,
}: RequestContext): Promise<MessagesSummary> {
  const unreadReceipts = db.announcementReceipts
    .where('userId', '==', user.id)
    .where('isRead', '==', false);
  const [counter, unreadAnnouncementCount] = await Promise.all([
    findRecord(db.messageCounters.doc(user.id)),
    user.siteIds.length === 0
      ? 0
      : countRecords(
          unreadReceipts.where('siteIds', 'array-contains-any', user.siteIds),
        ),
  ]);
  return {
    unreadMessageCount: counter?.unreadCount ?? 0,
    unreadAnnouncementCount,
  };
}
