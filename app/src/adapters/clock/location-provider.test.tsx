import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { locationProvider } from './location-provider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function setPermission(response: object) {
  location.requestForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );
}

function setLocation(accuracy: number | null, mocked?: boolean) {
  const coords = { latitude: 53.8, longitude: -1.55, accuracy };
  location.getCurrentPositionAsync.mockResolvedValue({
    coords,
    mocked,
  } as Location.LocationObject);
}

beforeEach(() => {
  jest.resetAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  setPermission({ granted: true, ios: { accuracy: 'full' } });
});

afterEach(() => void jest.useRealTimers());

it.each([
  [12, undefined, { accuracyM: 12, isMocked: false }],
  [null, true, { accuracyM: 0, isMocked: true }],
])(
  'returns the position for accuracy %s and mocked %s',
  async (accuracy, mocked, expected) => {
    setLocation(accuracy, mocked);
    expect(await locationProvider.getPosition()).toEqual({
      lat: 53.8,
      lng: -1.55,
      ...expected,
    });
  },
);

it('rejects coordinates that have a negative accuracy', async () => {
  setLocation(-1);
  await expect(locationProvider.getPosition()).rejects.toMatchObject({
    code: 'location_unavailable',
  });
});

it('reports disabled services without requesting the permission', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(locationProvider.getPosition()).rejects.toMatchObject({
    code: 'location_services_disabled',
  });
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: false, status: 'denied' }, 'location_permission_denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'location_approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'location_approximate'],
])('maps the permission %j to %s', async (response, code) => {
  setPermission(response);
  await expect(locationProvider.getPosition()).rejects.toMatchObject({ code });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it.each([
  ['ERR_DENIED_FOREGROUND_LOCATION_PERMISSION', 'location_permission_denied'],
  ['ERR_LOCATION_UNAUTHORIZED', 'location_permission_denied'],
  ['ERR_LOCATION_SERVICES_DISABLED', 'location_services_disabled'],
  ['ERR_LOCATION_SETTINGS_UNSATISFIED', 'location_services_disabled'],
  ['ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'location_unavailable'],
  ['ERR_LOCATION_REQUEST_REJECTED', 'location_unavailable'],
  ['ERR_LOCATION_UNAVAILABLE', 'location_unavailable'],
])('maps %s to %s', async (expoCode, code) => {
  location.getCurrentPositionAsync.mockRejectedValue(
    Object.assign(new Error(), { code: expoCode }),
  );
  await expect(locationProvider.getPosition()).rejects.toMatchObject({ code });
});

it('times out after 15 s', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onError = jest.fn();
  void locationProvider.getPosition().catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'location_timeout' }),
  );
});
