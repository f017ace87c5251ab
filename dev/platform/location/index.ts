import type { LocationCapabilities } from '../../../src/platform/location';
import type { DevDevice } from '../device';

export type LocationControls = object;

export function createLocationStandIns(device: DevDevice): {
  capabilities: LocationCapabilities;
  controls: LocationControls;
} {
  void device;
  return { capabilities: {}, controls: {} };
}
