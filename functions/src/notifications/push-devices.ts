import { createHash } from 'node:crypto';
import type { PushRegistration } from '@shiftlark/domain/notifications';
import type { RequestContext } from '../context';
import type { OrgDatabase } from '../db/org-database';
import { findRecord } from '../db/read';

function getDeviceReference(db: OrgDatabase, deviceToken: string) {
  return db.pushDevices.doc(
    createHash('sha256').update(deviceToken).digest('hex'),
  );
}

/** Replaces any registration of the same token by another user of the organisation. */
export async function registerPushDevice(
  { db, user, now }: RequestContext,
  registration: PushRegistration,
): Promise<void> {
  const reference = getDeviceReference(db, registration.deviceToken);
  await reference.set({
    ...registration,
    id: reference.id,
    userId: user.id,
    registeredAt: now,
  });
}

/** Does nothing unless `deviceToken` is registered to `userId`. */
export function deletePushDevice(
  db: OrgDatabase,
  userId: string,
  deviceToken: string,
): Promise<void> {
  const reference = getDeviceReference(db, deviceToken);
  return db.runTransaction(async (transaction) => {
    if ((await findRecord(reference, transaction))?.userId === userId)
      transaction.delete(reference);
  });
}
