import type { ReactElement } from 'react';
import {
  ListRow,
  Section,
  Text,
  type ListRowProps,
} from '../../../libs/components';
import {
  getDayTimes,
  getDislikedPeriods,
  getDuhaPeriod,
  getLastThirdOfNight,
  type ConfiguredLocation,
  type Period,
} from '../../../libs/core/prayer';
import { addDays, type IsoDate } from '../../../libs/core/time';
import { PRAYER_ICONS } from '../../components';
import { useClockValue, useFormatter, useToday } from '../../hooks';

const DISLIKED_PERIOD_ICONS = {
  sunrise: PRAYER_ICONS.sunrise,
  zenith: PRAYER_ICONS.dhuhr,
  sunset: PRAYER_ICONS.maghrib,
};

interface SectionProps {
  location: ConfiguredLocation;
  date: IsoDate;
}

function PeriodRow({
  period,
  timezone,
  ...props
}: ListRowProps & { period: Period; timezone: string }): ReactElement {
  const { formatTime } = useFormatter();
  return (
    <ListRow
      {...props}
      accessory={
        <Text
          isTabular
        >{`${formatTime(period.start, timezone)} – ${formatTime(period.end, timezone)}`}</Text>
      }
    />
  );
}

export function VoluntaryTimesSection({
  location,
  date,
}: SectionProps): ReactElement {
  const { t, formatDate } = useFormatter();
  const isToday = useToday() === date;
  // Until Fajr, the night of interest is the one in progress.
  const isNightInProgress = useClockValue(
    now => isToday && now < getDayTimes(location, date).fajr,
  );
  const dawnDate = isNightInProgress ? date : addDays(date, 1);
  return (
    <Section title={t('times.voluntary')}>
      <PeriodRow
        testID="duha-period"
        icon="sun-clock-outline"
        title={t('times.duha')}
        period={getDuhaPeriod(location, date)}
        timezone={location.timezone}
      />
      <PeriodRow
        testID="last-third-period"
        icon="weather-night"
        title={t('times.lastThird')}
        subtitle={formatDate(dawnDate, 'dayMonth')}
        period={{
          start: getLastThirdOfNight(location, addDays(dawnDate, -1)),
          end: getDayTimes(location, dawnDate).fajr,
        }}
        timezone={location.timezone}
      />
    </Section>
  );
}

export function DislikedTimesSection({
  location,
  date,
}: SectionProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Section
      title={t('times.disliked.title')}
      footer={t('times.disliked.note')}
    >
      {getDislikedPeriods(location, date).map(period => (
        <PeriodRow
          key={period.kind}
          testID={`disliked-period-${period.kind}`}
          icon={DISLIKED_PERIOD_ICONS[period.kind]}
          title={t(`times.disliked.${period.kind}`)}
          period={period}
          timezone={location.timezone}
        />
      ))}
    </Section>
  );
}
