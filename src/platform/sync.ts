import type { CreateAxiosDefaults } from 'axios';

export interface SyncCapabilities {
  /** The axios adapter that carries requests to the Wird server. */
  httpAdapter: CreateAxiosDefaults['adapter'];
}
