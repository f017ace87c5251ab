import type { Service, ServiceContext } from '../context';

export interface AlertService extends Service {
  /** Asks for the notification and exact-alarm permissions. Never rejects. */
  requestPermissions: () => Promise<void>;
  /** Stops audio, cancels every pending notification and deletes the downloaded voices. */
  eraseDeviceData: () => Promise<void>;
}

export function createAlertService(context: ServiceContext): AlertService {
  void context;
  return {
    requestPermissions: () => Promise.resolve(),
    eraseDeviceData: () => Promise.resolve(),
  };
}
