import { Platform } from 'react-native';
import { openWebDavDrive } from '../../openWebDavDrive';
import type { SyncCapabilities } from '../../sync';
import { createAutoBackupStore } from './autoBackupStore';
import { documents } from './documents';
import { iCloudStore } from './iCloudStore';
import { secureStorage } from './secureStorage';

export function createSyncAdapters(): SyncCapabilities {
  return {
    httpAdapter: 'xhr',
    secureStorage,
    documents,
    deviceCloud:
      Platform.OS === 'android' ? createAutoBackupStore() : iCloudStore,
    // A wrapper, so that Metro's inline requires load the WebDAV client on first use.
    openDrive: credential => openWebDavDrive(credential),
  };
}
