import { LocationsScreen } from '../../screens/Locations/LocationsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const locationRoutes = {
  Locations: {
    tab: 'settings',
    path: 'settings/location',
    getComponent: () => LocationsScreen,
  },
} satisfies RouteDefinitions;
