import type { Platform } from '..';
import { createAlertAdapters } from './alerts';
import { createCompassAdapters } from './compass';
import { createLocationAdapters } from './location';
import { createSyncAdapters } from './sync';
import { createSystemAdapters } from './system';

export function createNativePlatform(serverUrl: string): Platform {
  return {
    ...createSystemAdapters(serverUrl),
    ...createAlertAdapters(),
    ...createCompassAdapters(),
    ...createLocationAdapters(),
    ...createSyncAdapters(),
  };
}
