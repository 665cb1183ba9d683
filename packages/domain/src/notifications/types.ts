import type { Area, ScreenLink } from '../common';
import type { Instant } from '../time';

export const NOTIFICATION_CATEGORIES = [
  'rota',
  'reminders',
  'timesheet',
  'leave',
  'messages',
  'announcements',
  'documents',
  'reports',
  'approvals',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export interface NotificationContent {
  category: NotificationCategory;
  /** `title` and `body` are also the push text: no pay, health or message content. */
  title: string;
  body: string;
  link: ScreenLink;
  /** The areas whose cached data the recipient's app refetches. */
  areas: Area[];
}

export interface AppNotification extends NotificationContent {
  id: string;
  userId: string;
  createdAt: Instant;
  readAt: Instant | null;
  /** Set before the push is sent, so that a repeated trigger sends nothing. */
  pushAttemptedAt: Instant | null;
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

/** The app creates this channel and the server addresses it. */
export const ANDROID_CHANNEL_ID = 'default';

export interface PushRegistration {
  platform: (typeof PUSH_PLATFORMS)[number];
  /** The raw APNs or FCM token. */
  deviceToken: string;
}

/** The custom data of a push. */
export interface PushData extends Pick<
  AppNotification,
  'userId' | 'link' | 'areas'
> {
  notificationId: string;
}

/** The response to one poll of the change feed. */
export interface ChangeBatch {
  cursor: string;
  /** The areas that changed after the request's cursor. */
  areas: Area[];
  /**
   * `null` if `areas` is complete. Otherwise the minimum age of the changes that
   * it omits: the request had no cursor, an expired one, or too many changes.
   */
  omittedChangeAgeMs: number | null;
}
