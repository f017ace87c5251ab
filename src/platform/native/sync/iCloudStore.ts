import {
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';
import { SyncError } from '../../../../libs/core/sync';
import type { DeviceCloud } from '../../sync';

export const iCloudStore: DeviceCloud = {
  listFiles: async () => {
    // Also drops the library's cached items, against which it checks the quota.
    await CloudKVStorage.sync();
    return (await CloudKVStorage.getAllKeys()).map(name => ({ name }));
  },
  readFile: async name => (await CloudKVStorage.getItem(name)) ?? undefined,
  writeFile: async (name, text) => {
    try {
      await CloudKVStorage.setItem(name, text);
    } catch (error) {
      const isFull =
        error instanceof CloudStorageError &&
        error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
      throw isFull ? new SyncError('quotaExceeded', error) : error;
    }
  },
  deleteFile: name => CloudKVStorage.removeItem(name),
  isAvailable: () => CloudStorage.isCloudAvailable(),
  subscribe: listener => {
    CloudKVStorage.subscribeToExternalChanges(listener);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(listener);
  },
};
