import { QuranScreen } from '../../screens/Quran/QuranScreen';
import { MushafScreen } from '../../screens/Mushaf/MushafScreen';
import { QuranSearchScreen } from '../../screens/QuranSearch/QuranSearchScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const quranRoutes = {
  Quran: { tab: 'quran', path: 'quran', getComponent: () => QuranScreen },
  Mushaf: {
    tab: 'quran',
    path: 'quran/page/:page',
    parse: { page: Number },
    isFullScreen: true,
    getComponent: () => MushafScreen,
  },
  QuranSearch: {
    tab: 'quran',
    path: 'quran/search',
    getComponent: () => QuranSearchScreen,
  },
} satisfies RouteDefinitions;
