import type { ReactElement } from 'react';
import { Section, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { PRAYER_ICONS } from '../../components';
import { useFormatter } from '../../hooks';
import { VoiceRow } from './VoiceRow';

export function AthanSection(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { isTakbeerOnly } = useSettings('voiceSettings');
  return (
    <Section title={t('alerts.modes.athan')}>
      <VoiceRow icon="account-voice" title={t('voices.forAll')} />
      <VoiceRow
        icon={PRAYER_ICONS.fajr}
        title={t('voices.forPrayer', { prayer: t('prayers.fajrPrayer') })}
        prayer="fajr"
      />
      <SwitchRow
        icon="timer-sand"
        title={t('voices.takbeerOnly')}
        subtitle={t('voices.takbeerOnlyHint')}
        isOn={isTakbeerOnly}
        onChange={isOn =>
          dispatch(updateSettings('voiceSettings', { isTakbeerOnly: isOn }))
        }
      />
    </Section>
  );
}
