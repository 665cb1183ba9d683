import type {
  PushData,
  PushRegistration,
} from '@shiftlark/domain/notifications';
import type { Instant } from '@shiftlark/domain/time';

export interface PushMessage extends PushRegistration {
  title: string;
  body: string;
  data: PushData;
  sentAt: Instant;
}

export type PushResult = 'sent' | 'invalid_token' | 'not_configured';

export interface PushSender {
  /** Rejects on any failure other than an invalid token. */
  sendPush(message: PushMessage): Promise<PushResult>;
}
