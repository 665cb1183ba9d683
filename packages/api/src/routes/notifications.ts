import { cursorSchema, idSchema, type Page } from '@shiftlark/domain/common';
import {
  changeCursorSchema,
  deviceTokenSchema,
  pushRegistrationSchema,
  type AppNotification,
  type ChangeBatch,
} from '@shiftlark/domain/notifications';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

/** A leaver is still notified of documents, such as a final payslip. */
const access = { role: 'employee', allows: 'leaver' } as const;

export const notificationsRoutes = {
  listChanges: {
    ...access,
    method: 'GET',
    path: '/changes',
    input: object({ cursor: changeCursorSchema }),
    response: declareResponse<ChangeBatch>(),
  },
  listNotifications: {
    ...access,
    method: 'GET',
    path: '/notifications',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<AppNotification>>(),
  },
  markAllNotificationsRead: {
    ...access,
    method: 'POST',
    path: '/notifications/read',
    input: object({}),
    response: declareResponse(),
  },
  markNotificationRead: {
    ...access,
    method: 'POST',
    path: '/notifications/:notificationId/read',
    input: object({ notificationId: idSchema.required() }),
    response: declareResponse(),
  },
  registerPushDevice: {
    ...access,
    method: 'POST',
    path: '/push-devices',
    hourlyRateLimit: 30,
    input: pushRegistrationSchema,
    response: declareResponse(),
  },
  // POST keeps the token out of request logs, which record the URL.
  unregisterPushDevice: {
    ...access,
    method: 'POST',
    path: '/push-devices/unregister',
    input: object({ deviceToken: deviceTokenSchema }),
    response: declareResponse(),
  },
} satisfies RouteTable;
