import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getRecord, listRecords } from '../db/read';
import type { Handler } from '../http/handler';
import { queryUnreadNotifications } from './home-summary';
import { publishChange } from './publish-change';

const BATCH_SIZE = 400;

/** `notificationIds` must exist and belong to the caller. */
export function setNotificationsRead(
  context: RequestContext,
  transaction: Transaction,
  notificationIds: string[],
): void {
  if (notificationIds.length === 0) return;
  for (const id of notificationIds)
    transaction.update(context.db.notifications.doc(id), {
      readAt: context.now,
    });
  publishChange(context, transaction, ['notifications'], {
    userIds: [context.user.id],
  });
}

export const markNotificationRead: Handler<'markNotificationRead'> = (
  context,
  { notificationId },
) =>
  context.db.runTransaction(async (transaction) => {
    const { readAt } = await getRecord(
      context.db.notifications.doc(notificationId),
      ({ userId }) => userId === context.user.id,
      transaction,
    );
    if (!readAt) setNotificationsRead(context, transaction, [notificationId]);
  });

export const markAllNotificationsRead: Handler<
  'markAllNotificationsRead'
> = async (context) => {
  let updatedCount: number;
  do {
    updatedCount = await context.db.runTransaction(async (transaction) => {
      const notifications = await listRecords(
        queryUnreadNotifications(context).limit(BATCH_SIZE),
        transaction,
      );
      setNotificationsRead(
        context,
        transaction,
        notifications.map(({ id }) => id),
      );
      return notifications.length;
    });
  } while (updatedCount === BATCH_SIZE);
};
