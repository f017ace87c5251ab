import { createContext, useContext } from 'react';
import type { Platform } from '../platform';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function usePlatform(): Platform {
  return useServices().platform;
}
