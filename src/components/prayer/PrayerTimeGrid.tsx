import type { ReactElement } from 'react';
import { Column, Row } from '../../../libs/components';
import type { ConfiguredLocation } from '../../../libs/core/prayer';
import type { IsoDate } from '../../../libs/core/time';
import { useFormatter, useNextPrayer } from '../../hooks';
import { describeDayTimes } from './describeDayTimes';
import { PrayerTimeCell, useCellLayout } from './PrayerTimeCell';
import { TimesNote, TimezoneNote } from './TimesNote';

interface PrayerTimeGridProps {
  location: ConfiguredLocation;
  date: IsoDate;
  isInSheet?: boolean;
}

/** The six times of `date` in the location's zone, with the next one filled. */
export function PrayerTimeGrid({
  location,
  date,
  isInSheet = false,
}: PrayerTimeGridProps): ReactElement {
  const formatter = useFormatter();
  const next = useNextPrayer(location);
  const entries = describeDayTimes(formatter, location, date);
  const layout = useCellLayout(entries);
  return (
    <Column gap="small">
      <Row role="list" align="stretch" canWrap>
        {entries.map(entry => (
          <PrayerTimeCell
            key={entry.prayer}
            entry={entry}
            layout={layout}
            isNext={next.date === date && next.prayer === entry.prayer}
            isInSheet={isInSheet}
          />
        ))}
      </Row>
      <TimezoneNote location={location} dates={[date]} />
      {entries.some(entry => entry.marks.includes('estimated')) && (
        <TimesNote icon="information-outline">
          {formatter.t('times.estimatedNote')}
        </TimesNote>
      )}
    </Column>
  );
}
