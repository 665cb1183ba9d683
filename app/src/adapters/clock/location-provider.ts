import { ApiError, type ErrorCode } from '@shiftlark/api';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { Linking } from 'react-native';
import type { LocationProvider } from './types';

const POSITION_TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_EXPO_CODE: Record<string, ErrorCode> = {
  ERR_DENIED_FOREGROUND_LOCATION_PERMISSION: 'location_permission_denied',
  ERR_LOCATION_UNAUTHORIZED: 'location_permission_denied',
  ERR_LOCATION_SERVICES_DISABLED: 'location_services_disabled',
  ERR_LOCATION_SETTINGS_UNSATISFIED: 'location_services_disabled',
};

async function assertPreciseLocationAvailable(): Promise<void> {
  // iOS reports the permission as denied while services are off, so services are checked first.
  if (!(await hasServicesEnabledAsync())) {
    throw new ApiError(
      'location_services_disabled',
      'Location services are disabled',
    );
  }
  const { granted, status, ios, android } =
    await requestForegroundPermissionsAsync();
  if (!granted)
    throw new ApiError(
      'location_permission_denied',
      `Location permission status is ${status}`,
    );
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    throw new ApiError(
      'location_approximate',
      'Only approximate location is authorised',
    );
  }
}

function readLocationWithTimeout(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new ApiError(
            'location_timeout',
            `No position within ${POSITION_TIMEOUT_MS} ms`,
          ),
        ),
      POSITION_TIMEOUT_MS,
    );
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async getPosition() {
    try {
      await assertPreciseLocationAvailable();
      const { coords, mocked = false } = await readLocationWithTimeout();
      const accuracyM = coords.accuracy ?? 0;
      // Core Location marks invalid coordinates with a negative accuracy.
      if (accuracyM < 0)
        throw new ApiError(
          'location_unavailable',
          `coords.accuracy is ${accuracyM}`,
        );
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM,
        isMocked: mocked,
      };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const { code = '' } = error as { code?: string };
      throw new ApiError(
        ERROR_CODES_BY_EXPO_CODE[code] ?? 'location_unavailable',
        `expo-location failed with code "${code}"`,
      );
    }
  },
  openSettings: () => Linking.openSettings(),
};
