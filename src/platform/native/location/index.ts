import NativeGeolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Position } from '../../../../libs/core/location';
import type {
  LocationCapabilities,
  LocationPermission,
  PositionFailure,
  PositionOptions,
} from '../../location';

const PERMISSION_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getPermissionName(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
}

function convertToFailure(error: GeolocationError): PositionFailure {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.TIMEOUT ? 'timeout' : 'disabled';
}

function getPosition({
  timeoutMs,
  maximumAgeMs,
}: PositionOptions): Promise<Position | PositionFailure> {
  // Left to itself, the library asks for precise location on every request.
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => resolve(convertToFailure(error)),
      {
        enableHighAccuracy: false,
        timeout: timeoutMs,
        maximumAge: maximumAgeMs,
      },
    ),
  );
}

export function createLocationAdapters(): LocationCapabilities {
  return {
    geolocation: {
      checkPermission: async () =>
        PERMISSION_BY_STATUS[await check(getPermissionName())],
      requestPermission: async () =>
        PERMISSION_BY_STATUS[await request(getPermissionName())],
      getPosition,
    },
  };
}
