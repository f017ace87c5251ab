import type { AlertCapabilities } from '../../alerts';

export function createAlertAdapters(): AlertCapabilities {
  return {};
}
