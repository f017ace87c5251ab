import type { Platform } from '../../src/platform';
import { createAlertStandIns, type AlertControls } from './alerts';
import { createCompassStandIns, type CompassControls } from './compass';
import type { DevDevice } from './device';
import { createLocationStandIns, type LocationControls } from './location';
import { createSyncStandIns, type SyncControls } from './sync';
import {
  createSystemStandIns,
  type DevHost,
  type SystemControls,
} from './system';

/** What tests and the control panel use to act as the phone and its owner. */
export type DevControls = DevDevice &
  SystemControls &
  AlertControls &
  CompassControls &
  LocationControls &
  SyncControls;

export function createDevPlatform(
  device: DevDevice,
  host: DevHost,
): { platform: Platform; controls: DevControls } {
  const system = createSystemStandIns(device, host);
  const alerts = createAlertStandIns(device);
  const compass = createCompassStandIns(device);
  const location = createLocationStandIns(device);
  const sync = createSyncStandIns(device);
  return {
    platform: {
      ...system.capabilities,
      ...alerts.capabilities,
      ...compass.capabilities,
      ...location.capabilities,
      ...sync.capabilities,
    },
    controls: {
      ...device,
      ...system.controls,
      ...alerts.controls,
      ...compass.controls,
      ...location.controls,
      ...sync.controls,
    },
  };
}
