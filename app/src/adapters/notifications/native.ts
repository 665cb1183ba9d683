import { createPushGateway } from './push-gateway';
import type { NotificationsAdapters } from './types';

export const nativeNotificationsAdapters: NotificationsAdapters = {
  pushGateway: createPushGateway(),
};
