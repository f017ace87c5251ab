import type { SyncCapabilities } from '../../sync';

export function createSyncAdapters(): SyncCapabilities {
  return { httpAdapter: 'xhr' };
}
