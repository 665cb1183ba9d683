import type { AppNotification } from '@shiftlark/domain/notifications';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../context';
import type { PushDevice } from '../db/collections/notifications';
import { createOrgDatabase } from '../db/org-database';
import { findRecord, listRecords } from '../db/read';
import { getPreferences } from '../settings/get-preferences';
import { deletePushDevice } from './push-devices';

const MAX_DEVICES_PER_USER = 10;

/** A device that signed out while offline may since have registered in another organisation. */
async function isLatestRegistration(
  firestore: Firestore,
  device: PushDevice,
): Promise<boolean> {
  const { docs } = await firestore
    .collectionGroup('pushDevices')
    .where('id', '==', device.id)
    .orderBy('registeredAt', 'desc')
    .limit(1)
    .get();
  return docs[0]?.get('userId') === device.userId;
}

/** Returns whether `device` is still a valid registration of the notification's user. */
async function sendToDevice(
  { firestore, pushSender, getCurrentTime }: Dependencies,
  { id, userId, title, body, link, areas }: AppNotification,
  device: PushDevice,
): Promise<boolean> {
  if (!(await isLatestRegistration(firestore, device))) return false;
  const result = await pushSender.sendPush({
    platform: device.platform,
    deviceToken: device.deviceToken,
    title,
    body,
    data: { notificationId: id, userId, link, areas },
    sentAt: getCurrentTime(),
  });
  return result !== 'invalid_token';
}

/** Sends a notification to its user's devices at most once. A transport failure is logged and not retried. */
export async function deliverPush(
  dependencies: Dependencies,
  { orgId, notificationId }: { orgId: string; notificationId: string },
): Promise<void> {
  const db = createOrgDatabase(dependencies.firestore, orgId);
  const reference = db.notifications.doc(notificationId);
  const notification = await findRecord(reference);
  if (!notification) return;

  const { userId, category } = notification;
  const devices = await listRecords(
    db.pushDevices
      .where('userId', '==', userId)
      .orderBy('registeredAt', 'desc')
      .limit(MAX_DEVICES_PER_USER),
  );
  if (devices.length === 0) return;
  const [user, { mutedCategories }] = await Promise.all([
    findRecord(db.users.doc(userId)),
    getPreferences(db, userId),
  ]);
  if (user?.status !== 'active' || mutedCategories.includes(category)) return;

  const isFirstAttempt = await db.runTransaction(async (transaction) => {
    const current = await findRecord(reference, transaction);
    if (!current || current.pushAttemptedAt || current.readAt) return false;
    transaction.update(reference, {
      pushAttemptedAt: dependencies.getCurrentTime(),
    });
    return true;
  });
  if (!isFirstAttempt) return;

  await Promise.all(
    devices.map(async (device) => {
      try {
        if (!(await sendToDevice(dependencies, notification, device)))
          await deletePushDevice(db, userId, device.deviceToken);
      } catch (error) {
        logger.warn(
          `Push of ${reference.path} to platform ${device.platform} failed`,
          error,
        );
      }
    }),
  );
}
