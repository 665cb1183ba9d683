import { Platform } from 'react-native';
import { androidOngoingNotification } from './android-ongoing-notification';
import { backgroundDelivery } from './background-delivery';
import { iosLiveActivity } from './ios-live-activity';
import { locationProvider } from './location-provider';
import { plateReader } from './plate-reader';
import type { ClockAdapters } from './types';

export const nativeClockAdapters: ClockAdapters = {
  locationProvider,
  plateReader,
  liveActivityController:
    Platform.OS === 'ios' ? iosLiveActivity : androidOngoingNotification,
  backgroundDelivery,
};
