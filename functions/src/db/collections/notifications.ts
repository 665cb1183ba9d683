import type {
  AppNotification,
  PushRegistration,
} from '@shiftlark/domain/notifications';
import type { Instant } from '@shiftlark/domain/time';
import { declareCollection } from './declare-collection';

export interface PushDevice extends PushRegistration {
  /** The SHA-256 of `deviceToken`, so a device has one user per organisation. */
  id: string;
  userId: string;
  registeredAt: Instant;
}

export const notificationsCollections = {
  notifications: declareCollection<AppNotification>(),
  pushDevices: declareCollection<PushDevice>(),
};
