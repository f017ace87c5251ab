import type { SyncCapabilities } from '../../../src/platform/sync';
import type { DevDevice, DevSetting } from '../device';
import { createDocumentsStandIn } from './documents';
import { createHttpAdapterStandIn } from './httpAdapter';
import { createSecureStorageStandIn } from './secureStorage';
import {
  createFakeCloud,
  openFakeDrive,
  type DriveState,
} from './snapshotStores';

export interface SyncControls {
  driveState: DevSetting<DriveState>;
  hasCloudAccount: DevSetting<boolean>;
  isKeystoreLocked: DevSetting<boolean>;
}

export function createSyncStandIns(device: DevDevice): {
  capabilities: SyncCapabilities;
  controls: SyncControls;
} {
  const controls: SyncControls = {
    driveState: device.createSetting<DriveState>('driveState', 'working'),
    hasCloudAccount: device.createSetting('hasCloudAccount', true),
    isKeystoreLocked: device.createSetting('isKeystoreLocked', false),
  };
  return {
    controls,
    capabilities: {
      httpAdapter: createHttpAdapterStandIn(device),
      secureStorage: createSecureStorageStandIn(
        device,
        controls.isKeystoreLocked,
      ),
      deviceCloud: {
        ...createFakeCloud(device),
        isAvailable: () =>
          Promise.resolve(
            device.os === 'android' || controls.hasCloudAccount.get(),
          ),
        subscribe: controls.hasCloudAccount.subscribe,
      },
      openDrive: credential =>
        openFakeDrive(device, controls.driveState, credential),
      documents: createDocumentsStandIn(),
    },
  };
}
