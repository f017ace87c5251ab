import type { ReactElement } from 'react';
import { Divider, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { useFormatter } from '../../hooks';
import { PickerRow } from '../PickerRow';

/** The eve-of-fast switch and its time, for a `Section`. */
export function FastEveRows(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { fastEveReminder, fastEveTime } = useSettings('fastEve');
  return (
    <>
      <SwitchRow
        testID="fast-eve-switch"
        icon="bell-outline"
        title={t('fasts.eveReminder')}
        subtitle={t('fasts.eveReminderHint')}
        isOn={fastEveReminder}
        onChange={isOn =>
          dispatch(updateSettings('fastEve', { fastEveReminder: isOn }))
        }
      />
      {fastEveReminder && (
        <>
          <Divider />
          <PickerRow
            testID="fast-eve-time"
            icon="clock-outline"
            mode="time"
            title={t('common.reminderTime')}
            value={fastEveTime}
            onChange={time =>
              dispatch(updateSettings('fastEve', { fastEveTime: time }))
            }
          />
        </>
      )}
    </>
  );
}
