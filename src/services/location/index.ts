import type { Service, ServiceContext } from '../context';

export type LocationService = Service;

export function createLocationService(
  context: ServiceContext,
): LocationService {
  void context;
  return {};
}
