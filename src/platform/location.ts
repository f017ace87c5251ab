import type { Position } from '../../libs/core/location';

/** `blocked`: the system no longer asks, and only its settings can grant access. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export type PositionFailure = 'denied' | 'disabled' | 'timeout';

export interface PositionOptions {
  timeoutMs: number;
  /** The greatest age of a cached position that the system may return. */
  maximumAgeMs: number;
}

/** Coarse position, while the app is in use. */
export interface Geolocation {
  /** Android reports `blocked` only from a request. */
  checkPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Never asks for permission. */
  getPosition: (
    options: PositionOptions,
  ) => Promise<Position | PositionFailure>;
}

export interface LocationCapabilities {
  geolocation: Geolocation;
}
