import { PrayerScreen } from '../../screens/Prayer/PrayerScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const prayerRoutes = {
  Prayer: { tab: 'prayer', path: 'prayer', getComponent: () => PrayerScreen },
} satisfies RouteDefinitions;
