import { SyncScreen } from '../../screens/Sync/SyncScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const syncRoutes = {
  Sync: {
    tab: 'settings',
    path: 'settings/sync',
    getComponent: () => SyncScreen,
  },
} satisfies RouteDefinitions;
