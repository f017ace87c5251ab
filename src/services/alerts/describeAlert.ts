import type { PlannedAlert } from '../../../libs/core/alerts';
import { MINUTE_MS } from '../../../libs/core/time';
import { getPrayerName, type Formatter } from '../../../libs/localization';

interface AlertDescription {
  name: string;
  /** The prayer's real time, whatever the alert's offset. */
  time?: string;
  message: string;
  /** The route that a tap opens. */
  path: string;
}

const FIXED_PATHS = {
  readingPlan: '/quran/plan',
  kahf: '/quran/page/293?ayah=18:1',
  test: '/prayer/alerts',
} as const;

function describeOffset({ t }: Formatter, offsetMin: number): string {
  if (offsetMin < 0)
    return t('notifications.prayerSoon', { count: -offsetMin });
  if (offsetMin > 0)
    return t('notifications.prayerBegan', { count: offsetMin });
  return t('notifications.prayerNow');
}

export function describeAlert(
  alert: PlannedAlert,
  formatter: Formatter,
  timezone: string,
): AlertDescription {
  const { t, formatTime } = formatter;
  switch (alert.kind) {
    case 'readingPlan':
    case 'kahf':
    case 'test':
      return {
        name: t(`alerts.names.${alert.kind}`),
        message: t(`notifications.${alert.kind}`),
        path: FIXED_PATHS[alert.kind],
      };
    case 'adhkar':
      return {
        name: t(`notifications.lists.${alert.listId}`),
        message: t('notifications.adhkar'),
        path: `/lists/${alert.listId}`,
      };
    case 'fastEve':
      return {
        name: t('notifications.fastEveTitle', {
          name: alert.reasons
            .map(reason => t(`fasts.names.${reason}`))
            .join(' · '),
        }),
        message: t('notifications.fastEve'),
        path: '/prayer/calendar',
      };
    case 'tahajjud':
    case 'suhoor':
    case 'fridayHour':
      return {
        name: t(`alerts.names.${alert.kind}`),
        message: t(`notifications.${alert.kind}`, {
          time: formatTime(alert.prayerInstant, timezone),
        }),
        path: '/today',
      };
    default:
      return {
        name: getPrayerName(t, alert.prayer, alert.date),
        time: formatTime(alert.prayerInstant, timezone),
        message:
          alert.prayer === 'sunrise'
            ? t('notifications.sunrise')
            : describeOffset(
                formatter,
                Math.ceil((alert.timestamp - alert.prayerInstant) / MINUTE_MS),
              ),
        path: '/today',
      };
  }
}
