import type { CompassCapabilities } from '../../compass';

export function createCompassAdapters(): CompassCapabilities {
  return {};
}
