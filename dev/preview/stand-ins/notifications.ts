import type { PushMessage } from '@shiftlark/functions/adapters/push-sender';
import { randomUUID } from 'expo-crypto';
import type {
  NotificationData,
  NotificationsAdapters,
} from '@/adapters/notifications/types';
import { createStandInStore } from '../stand-in-store';

const DELIVERY_INTERVAL_MS = 2000;

export const pushPermissionStore = createStandInStore<'granted' | 'denied'>(
  'pushPermission',
  'granted',
);
export const pushTokenStore = createStandInStore<string | null>(
  'pushToken',
  null,
);
/** Setting it opens a notification in the running app. */
export const openedPushStore = createStandInStore<NotificationData | null>(
  'openedPush',
  null,
);
/** Read only at launch: setting it and reloading simulates a cold start from a notification. */
export const launchPushStore = createStandInStore<NotificationData | null>(
  'launchPush',
  null,
);
const receivedIdsStore = createStandInStore<string[]>('receivedPushIds', []);

/** Returns the pushes that the fake sender recorded for this device since the last call. */
async function fetchNewPushes(): Promise<PushMessage[]> {
  const deviceToken = pushTokenStore.getState();
  if (
    !deviceToken ||
    pushPermissionStore.getState() === 'denied' ||
    document.hidden
  )
    return [];
  const response = await fetch(
    `/dev-api/push?deviceToken=${deviceToken}`,
  ).catch(() => null);
  if (!response?.ok) return [];
  const messages = (await response.json()) as PushMessage[];
  const receivedIds = receivedIdsStore.getState();
  receivedIdsStore.setState(messages.map(({ data }) => data.notificationId));
  return messages.filter(
    ({ data }) => !receivedIds.includes(data.notificationId),
  );
}

export const notificationsStandIns: NotificationsAdapters = {
  pushGateway: {
    register() {
      if (pushPermissionStore.getState() === 'denied')
        return Promise.resolve(null);
      const deviceToken = pushTokenStore.getState() ?? randomUUID();
      pushTokenStore.setState(deviceToken);
      return Promise.resolve({ platform: 'ios', deviceToken });
    },

    unregister: () => Promise.resolve(pushTokenStore.setState(null)),

    /** Simulates the user granting the permission. */
    openSettings() {
      pushPermissionStore.setState('granted');
      return Promise.resolve();
    },

    onReceive(handler) {
      const deliverPushes = async () =>
        (await fetchNewPushes()).forEach(({ data }) => handler(data));
      const timer = setInterval(
        () => void deliverPushes(),
        DELIVERY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },

    onOpen(handler) {
      function consumePush(store: typeof openedPushStore) {
        const data = store.getState();
        if (!data) return;
        store.setState(null);
        handler(data);
      }
      consumePush(launchPushStore);
      return openedPushStore.subscribe(() => consumePush(openedPushStore));
    },
  },
};
