import { shallowEqual } from 'react-redux';
import type { AlertId, AlertSetting } from '../../../libs/core/alerts';
import { selectAlertSettings, updateAlerts } from '../../../libs/redux/alerts';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';

export function useAlertSetting(
  id: AlertId,
): [AlertSetting, (changedFields: Partial<AlertSetting>) => void] {
  const dispatch = useAppDispatch();
  const setting = useAppSelector(
    state => selectAlertSettings(state)[id],
    shallowEqual,
  );
  return [
    setting,
    changedFields => dispatch(updateAlerts([id], changedFields)),
  ];
}
