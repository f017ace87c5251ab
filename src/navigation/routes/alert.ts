import { AlertsScreen } from '../../screens/Alerts/AlertsScreen';
import { VoicesScreen } from '../../screens/Voices/VoicesScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const alertRoutes = {
  Alerts: {
    tab: 'prayer',
    path: 'prayer/alerts',
    getComponent: () => AlertsScreen,
  },
  Voices: {
    tab: 'prayer',
    path: 'prayer/alerts/voices',
    getComponent: () => VoicesScreen,
  },
} satisfies RouteDefinitions;
