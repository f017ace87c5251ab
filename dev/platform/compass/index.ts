import type { CompassCapabilities } from '../../../src/platform/compass';
import type { DevDevice } from '../device';

export type CompassControls = object;

export function createCompassStandIns(device: DevDevice): {
  capabilities: CompassCapabilities;
  controls: CompassControls;
} {
  void device;
  return { capabilities: {}, controls: {} };
}
