import type { SyncCapabilities } from '../../../src/platform/sync';
import type { DevDevice } from '../device';
import { createHttpAdapterStandIn } from './httpAdapter';

export type SyncControls = object;

export function createSyncStandIns(device: DevDevice): {
  capabilities: SyncCapabilities;
  controls: SyncControls;
} {
  return {
    capabilities: { httpAdapter: createHttpAdapterStandIn(device) },
    controls: {},
  };
}
