import type { SyncCapabilities } from '../../../src/platform/sync';
import type { DevDevice } from '../device';

export type SyncControls = object;

export function createSyncStandIns(device: DevDevice): {
  capabilities: SyncCapabilities;
  controls: SyncControls;
} {
  void device;
  return { capabilities: {}, controls: {} };
}
