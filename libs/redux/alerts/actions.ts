import {
  REMINDER_IDS,
  type AlertId,
  type AlertSetting,
} from '../../core/alerts';
import { OBLIGATORY_PRAYERS } from '../../core/prayer';
import { updateSettings, writeRecords } from '../records';
import type { AppThunk } from '../types';
import { selectAlertSettings } from './selectors';

/** Marks the alerts as the user's choice, which a migration of defaults leaves alone. */
export function updateAlerts(
  ids: readonly AlertId[],
  changedFields: Partial<AlertSetting>,
): AppThunk {
  return writeRecords(
    ids.map(id => ({
      type: 'alert',
      id,
      data: { ...changedFields, userModified: true },
    })),
  );
}

/** Switches reminders between vibration and voice. A text-only reminder stays as it is. */
export function setReadHadithAloud(isOn: boolean): AppThunk {
  return (dispatch, getState) => {
    const alerts = selectAlertSettings(getState());
    const previousMode = isOn ? 'vibrate' : 'athan';
    const mode = isOn ? 'athan' : 'vibrate';
    const reminderIds = REMINDER_IDS.filter(
      id => alerts[id].mode === previousMode,
    );
    const prayers = OBLIGATORY_PRAYERS.filter(
      id =>
        alerts[id].advanceMode === previousMode &&
        (!isOn || alerts[id].advanceMin > 0),
    );
    dispatch(updateAlerts(reminderIds, { mode }));
    dispatch(updateAlerts(prayers, { advanceMode: mode }));
  };
}

/** Replaces each prayer's own voice, except Fajr's, which is a separate option. */
export function setVoiceForAllPrayers(voiceId: string): AppThunk {
  return (dispatch, getState) => {
    const alerts = selectAlertSettings(getState());
    const prayers = OBLIGATORY_PRAYERS.filter(
      id => id !== 'fajr' && alerts[id].voiceId !== undefined,
    );
    dispatch(updateSettings('voiceSettings', { voiceId }));
    dispatch(updateAlerts(prayers, { voiceId: undefined }));
  };
}

/** A `durationMs` of 0 ends the mute. */
export function muteAlerts(durationMs: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const mutedUntil = durationMs > 0 ? clock.getTime() + durationMs : 0;
    dispatch(updateSettings('deviceAlerts', { mutedUntil }));
  };
}
