import type { AlertCapabilities } from './alerts';
import type { CompassCapabilities } from './compass';
import type { LocationCapabilities } from './location';
import type { SyncCapabilities } from './sync';
import type { SystemCapabilities } from './system';

/** Everything that the app needs from a device. */
export type Platform = SystemCapabilities &
  AlertCapabilities &
  CompassCapabilities &
  LocationCapabilities &
  SyncCapabilities;
