import { getDateInZone } from '../../../libs/core/time';
import { useSettings } from '../../../libs/redux/hooks';
import { useClockValue, useFormatter, useTimezone } from '../../hooks';

/** Returns the text that names the end of a running mute. */
export function useMuteStatus(): string | undefined {
  const { t, formatDate, formatTime } = useFormatter();
  const timezone = useTimezone();
  const { mutedUntil } = useSettings('deviceAlerts');
  const isMuted = useClockValue(now => now < mutedUntil);
  if (!isMuted) return undefined;
  return t('alerts.mute.status', {
    date: formatDate(getDateInZone(mutedUntil, timezone), 'dayMonth'),
    time: formatTime(mutedUntil, timezone),
  });
}
