import { addMinutes } from '@shiftlark/domain/time';
import type { SeededOrg } from './org';

const UNREAD_WINDOW_MIN = 48 * 60;

/** The other seeds create the notifications; this marks all but the recent ones as read. */
export async function seedNotifications({
  context: { db, now },
}: SeededOrg): Promise<void> {
  const { docs } = await db.notifications
    .where('createdAt', '<', addMinutes(now, -UNREAD_WINDOW_MIN))
    .get();
  const batch = db.notifications.firestore.batch();
  for (const { ref } of docs) batch.update(ref, { readAt: now });
  await batch.commit();
}
