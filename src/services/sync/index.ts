import type { AlertService } from '../alerts';
import type { Service, ServiceContext } from '../context';

export type SyncService = Service;

export function createSyncService(
  context: ServiceContext,
  alerts: AlertService,
): SyncService {
  void [context, alerts];
  return {};
}
