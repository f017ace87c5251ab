import type { Service, ServiceContext } from '../context';

export type AdhkarService = Service;

export function createAdhkarService(context: ServiceContext): AdhkarService {
  void context;
  return {};
}
