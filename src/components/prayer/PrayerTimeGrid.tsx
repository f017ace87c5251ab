import type { ReactElement } from 'react';
import { Card, Row, Text } from '../../../libs/components';
import {
  getDayTimes,
  PRAYERS,
  type ConfiguredLocation,
} from '../../../libs/core/prayer';
import type { IsoDate } from '../../../libs/core/time';
import { getPrayerName } from '../../../libs/localization';
import { useFormatter } from '../../hooks';

export function PrayerTimeGrid({
  location,
  date,
}: {
  location: ConfiguredLocation;
  date: IsoDate;
}): ReactElement {
  const { t, formatTime } = useFormatter();
  const times = getDayTimes(location, date);
  return (
    <Row canWrap>
      {PRAYERS.map(prayer => (
        <Card
          key={prayer}
          size="small"
          style={{ flexBasis: '40%', flexGrow: 1 }}
        >
          <Text variant="label">{getPrayerName(t, prayer, date)}</Text>
          <Text variant="title" testID={`prayer-time-${prayer}`}>
            {formatTime(times[prayer], location.timezone)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
