import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBox, LinkCard } from '../../../libs/components';
import {
  getDayTimes,
  type ConfiguredLocation,
} from '../../../libs/core/prayer';
import { getAyahIndex, getAyahPosition } from '../../../libs/core/quran';
import { getWeekday, WEEKDAY, type IsoDate } from '../../../libs/core/time';
import { useClockValue } from '../../hooks';

const AL_KAHF_START = { surah: 18, ayah: 1 };

/** Appears on Friday until Maghrib. */
export function FridayCard({
  location,
  today,
}: {
  location: ConfiguredLocation | undefined;
  today: IsoDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDayEnded = useClockValue(
    now => location && now >= getDayTimes(location, today).maghrib,
  );
  if (getWeekday(today) !== WEEKDAY.friday || hasDayEnded) return null;
  return (
    <LinkCard
      testID="friday-card"
      leading={<IconBox name="book-open-page-variant" size={56} />}
      title={t('friday.kahfTitle')}
      subtitle={t('friday.kahfSubtitle')}
      onPress={() =>
        navigation.navigate(
          'Mushaf',
          getAyahPosition(getAyahIndex(AL_KAHF_START)),
        )
      }
    />
  );
}
