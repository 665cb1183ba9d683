import { nativeAuthAdapters } from './auth/native';
import { nativeClockAdapters } from './clock/native';
import { nativeCommonAdapters } from './common/native';
import { nativeDocumentsAdapters } from './documents/native';
import { nativeNotificationsAdapters } from './notifications/native';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  ...nativeAuthAdapters,
  ...nativeClockAdapters,
  ...nativeCommonAdapters,
  ...nativeDocumentsAdapters,
  ...nativeNotificationsAdapters,
};
