import type { RequestContext } from '../context';
import { countRecords } from '../db/read';

/** The badge shows "99+" from here, and the limit keeps the count at one read. */
const MAX_COUNTED_NOTIFICATIONS = 100;

export function queryUnreadNotifications({ db, user }: RequestContext) {
  return db.notifications
    .where('userId', '==', user.id)
    .where('readAt', '==', null);
}

export function countUnreadNotifications(
  context: RequestContext,
): Promise<number> {
  return countRecords(
    queryUnreadNotifications(context).limit(MAX_COUNTED_NOTIFICATIONS),
  );
}
