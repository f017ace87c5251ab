import { CalendarScreen } from '../../screens/Calendar/CalendarScreen';
import { CorrectionsScreen } from '../../screens/Corrections/CorrectionsScreen';
import { PrayerScreen } from '../../screens/Prayer/PrayerScreen';
import { QiblaScreen } from '../../screens/Qibla/QiblaScreen';
import { TimetableScreen } from '../../screens/Timetable/TimetableScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const prayerRoutes = {
  Prayer: { tab: 'prayer', path: 'prayer', getComponent: () => PrayerScreen },
  Qibla: {
    tab: 'prayer',
    path: 'prayer/qibla',
    getComponent: () => QiblaScreen,
  },
  Calendar: {
    tab: 'prayer',
    path: 'prayer/calendar',
    getComponent: () => CalendarScreen,
  },
  Timetable: {
    tab: 'prayer',
    path: 'prayer/timetable',
    getComponent: () => TimetableScreen,
  },
  Corrections: {
    tab: 'prayer',
    path: 'prayer/corrections',
    getComponent: () => CorrectionsScreen,
  },
} satisfies RouteDefinitions;
