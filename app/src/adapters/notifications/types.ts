import type {
  PushData,
  PushRegistration,
} from '@shiftlark/domain/notifications';

/** A local notification has only `link`. */
export type NotificationData = Partial<PushData>;

/** `onReceive` and `onOpen` each take one handler at a time and return the unsubscribe function. */
export interface PushGateway {
  /** Asks for permission at most once per launch, and resolves to `null` if it is refused. */
  register(): Promise<PushRegistration | null>;
  /** Invalidates the token at the platform and removes the delivered notifications. */
  unregister(): Promise<void>;
  /** Opens the system page where the user can grant the permission. */
  openSettings(): Promise<void>;
  /** Calls `handler` for each push that arrives in the foreground. `shouldAlert` enables its banner and sound. */
  onReceive(
    handler: (data: NotificationData) => { shouldAlert: boolean },
  ): () => void;
  /** Calls `handler` for each opened notification, including the one that launched the app. */
  onOpen(handler: (data: NotificationData) => void): () => void;
}

export interface NotificationsAdapters {
  pushGateway: PushGateway;
}
