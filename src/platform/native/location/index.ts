import type { LocationCapabilities } from '../../location';

export function createLocationAdapters(): LocationCapabilities {
  return {};
}
