import { listPage } from '../db/pagination';
import type { HandlerTable } from '../http/handler';
import { listChanges } from './list-changes';
import { markAllNotificationsRead, markNotificationRead } from './mark-read';
import { deletePushDevice, registerPushDevice } from './push-devices';

export const notificationsHandlers = {
  listChanges,
  listNotifications: ({ db, user }, { cursor }) =>
    listPage(db.notifications.where('userId', '==', user.id), {
      orderField: 'createdAt',
      cursor,
    }),
  markAllNotificationsRead,
  markNotificationRead,
  registerPushDevice,
  unregisterPushDevice: ({ db, user }, { deviceToken }) =>
    deletePushDevice(db, user.id, deviceToken),
} satisfies HandlerTable;
