import { AlertsScreen } from '../../screens/Alerts/AlertsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const alertRoutes = {
  Alerts: {
    tab: 'prayer',
    path: 'prayer/alerts',
    getComponent: () => AlertsScreen,
  },
} satisfies RouteDefinitions;
