import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { IconName } from '../../../libs/components';
import type { RouteDefinitions, Tab } from '../routeDefinition';
import { adhkarRoutes } from './adhkar';
import { alertRoutes } from './alert';
import { generalRoutes } from './general';
import { locationRoutes } from './location';
import { prayerRoutes } from './prayer';
import { quranRoutes } from './quran';
import { syncRoutes } from './sync';

const routes = {
  ...adhkarRoutes,
  ...alertRoutes,
  ...generalRoutes,
  ...locationRoutes,
  ...prayerRoutes,
  ...quranRoutes,
  ...syncRoutes,
};

type RouteName = keyof typeof routes;

/** Each route takes the parameters that its screen declares. */
type RouteParams = {
  [Name in RouteName]: Parameters<
    ReturnType<(typeof routes)[Name]['getComponent']>
  > extends [{ route: { params: infer Params } }]
    ? Params
    : undefined;
};

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends ReturnType<
    typeof createNativeStackNavigator<RouteParams>
  > {}
}

export const ROUTES: RouteDefinitions = routes;

export const TABS: Record<Tab, { rootRouteName: RouteName; icon: IconName }> = {
  today: { rootRouteName: 'Today', icon: 'white-balance-sunny' },
  lists: { rootRouteName: 'Lists', icon: 'format-list-checks' },
  quran: { rootRouteName: 'Quran', icon: 'book-open-page-variant' },
  prayer: { rootRouteName: 'Prayer', icon: 'mosque' },
  settings: { rootRouteName: 'Settings', icon: 'cog' },
};

export const TAB_NAMES = Object.keys(TABS) as Tab[];
