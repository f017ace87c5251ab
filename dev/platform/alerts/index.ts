import type { AlertCapabilities } from '../../../src/platform/alerts';
import type { DevDevice } from '../device';

export type AlertControls = object;

export function createAlertStandIns(device: DevDevice): {
  capabilities: AlertCapabilities;
  controls: AlertControls;
} {
  void device;
  return { capabilities: {}, controls: {} };
}
