import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createLocationAdapters } from '.';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { geolocation } = createLocationAdapters();
const OPTIONS = { timeoutMs: 15_000, maximumAgeMs: 60_000 };

test.each([
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
])('%s uses %s', async (os, permission) => {
  jest.replaceProperty(Platform, 'OS', os);
  check.mockResolvedValueOnce('denied');
  request.mockResolvedValueOnce('unavailable');
  expect(await geolocation.checkPermission()).toBe('denied');
  expect(await geolocation.requestPermission()).toBe('blocked');
  expect(check).toHaveBeenLastCalledWith(permission);
  expect(request).toHaveBeenLastCalledWith(permission);
});

test('getPosition asks for a recent coarse position, with a timeout and no prompt', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 21.4, longitude: 39.8 } }),
  );
  expect(await geolocation.getPosition(OPTIONS)).toEqual({
    lat: 21.4,
    lng: 39.8,
  });
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: false,
    timeout: 15_000,
    maximumAge: 60_000,
  });
});

test.each([
  [1, 'denied'],
  [2, 'disabled'],
  [3, 'timeout'],
])('error code %d becomes %s', async (code, expected) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({
      code,
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    }),
  );
  expect(await geolocation.getPosition(OPTIONS)).toBe(expected);
});
