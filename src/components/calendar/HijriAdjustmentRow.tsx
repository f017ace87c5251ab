import type { ReactElement } from 'react';
import { ListRow, SegmentedControl, Text } from '../../../libs/components';
import { convertToHijri } from '../../../libs/core/calendar';
import { HIJRI_ADJUSTMENT_DAYS } from '../../../libs/core/calendar/records';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { useFormatter, useToday } from '../../hooks';

const ADJUSTMENT_NAMES = { '-1': 'earlier', 0: 'none', 1: 'later' } as const;

export function HijriAdjustmentRow(): ReactElement {
  const { t, formatHijriDate } = useFormatter();
  const dispatch = useAppDispatch();
  const { adjustmentDays } = useSettings('calendarSettings');
  const hijriDate = convertToHijri(useToday(), adjustmentDays);
  return (
    <ListRow
      testID="hijri-adjustment"
      icon="moon-waxing-crescent"
      title={t('calendar.adjustment.title')}
      subtitle={t('calendar.adjustment.today', {
        date: formatHijriDate(hijriDate),
      })}
    >
      <SegmentedControl
        label={t('calendar.adjustment.title')}
        options={HIJRI_ADJUSTMENT_DAYS.map(value => ({
          value,
          label: t(`calendar.adjustment.${ADJUSTMENT_NAMES[value]}`),
        }))}
        value={adjustmentDays}
        onChange={value =>
          dispatch(
            updateSettings('calendarSettings', { adjustmentDays: value }),
          )
        }
      />
      <Text variant="secondary">{t('calendar.adjustment.note')}</Text>
    </ListRow>
  );
}
