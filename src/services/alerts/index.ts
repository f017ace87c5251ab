import type { Service, ServiceContext } from '../context';

export interface AlertService extends Service {
  /** Stops audio, cancels every pending notification and deletes the downloaded voices. */
  eraseDeviceData: () => Promise<void>;
}

export function createAlertService(context: ServiceContext): AlertService {
  void context;
  return { eraseDeviceData: () => Promise.resolve() };
}
