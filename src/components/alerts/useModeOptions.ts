import type { ChoiceOption } from '../../../libs/components';
import type { AlertMode } from '../../../libs/core/alerts';
import { useFormatter } from '../../hooks';

/** A prayer's audible mode is the Athan; a reminder's is a voice that reads its hadith. */
export function useModeOptions(
  variant: 'prayer' | 'reminder',
): ChoiceOption<AlertMode>[] {
  const { t } = useFormatter();
  const vibrateOption = {
    value: 'vibrate',
    icon: 'vibrate',
    label: t('alerts.modes.vibrate'),
  } as const;
  return variant === 'prayer'
    ? [
        { value: 'athan', icon: 'volume-high', label: t('alerts.modes.athan') },
        vibrateOption,
        {
          value: 'silent',
          icon: 'bell-off-outline',
          label: t('alerts.modes.silent'),
        },
      ]
    : [
        {
          value: 'athan',
          icon: 'account-voice',
          label: t('alerts.modes.voice'),
        },
        vibrateOption,
        {
          value: 'silent',
          icon: 'message-text-outline',
          label: t('alerts.modes.textOnly'),
        },
      ];
}
