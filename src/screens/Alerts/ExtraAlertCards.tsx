import type { ReactElement } from 'react';
import { ChoiceRow, SectionTitle } from '../../../libs/components';
import { SUHOOR_DAY_CHOICES, type AlertKind } from '../../../libs/core/alerts';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { useObservable } from '../../components/alerts/useObservable';
import { useFormatter, useServices, useTimezone } from '../../hooks';
import { HadithPanel } from './HadithPanel';
import { COARSE_STEP_MINUTES, OffsetRow, SuhoorLeadRow } from './OffsetRow';
import { ReminderCard } from './ReminderCard';

function useNextAlertTime(kind: AlertKind): string | undefined {
  const { formatTime } = useFormatter();
  const timezone = useTimezone();
  const timestamp = useObservable(
    useServices().alerts.scheduleStatus,
    ({ pending }) =>
      pending?.find(notification => notification.kind === kind)?.timestamp,
  );
  return timestamp === undefined ? undefined : formatTime(timestamp, timezone);
}

function PeriodCard({ id }: { id: 'tahajjud' | 'fridayHour' }): ReactElement {
  const { t } = useFormatter();
  return (
    <ReminderCard
      id={id}
      time={useNextAlertTime(id)}
      hint={t(`alerts.hints.${id}`)}
    >
      <OffsetRow id={id} step={COARSE_STEP_MINUTES} />
      <HadithPanel audioKey={id} />
    </ReminderCard>
  );
}

function SuhoorCard(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { suhoorDays } = useSettings('reminderSettings');
  return (
    <ReminderCard
      id="suhoor"
      time={useNextAlertTime('suhoor')}
      hint={t(`alerts.suhoorDays.${suhoorDays}`)}
    >
      <SuhoorLeadRow />
      <ChoiceRow
        label={t('alerts.suhoorDays.title')}
        options={SUHOOR_DAY_CHOICES.map(value => ({
          value,
          label: t(`alerts.suhoorDays.${value}`),
        }))}
        value={suhoorDays}
        onChange={value =>
          dispatch(updateSettings('reminderSettings', { suhoorDays: value }))
        }
      />
      <HadithPanel audioKey="suhoor" />
    </ReminderCard>
  );
}

export function ExtraAlertCards(): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <SectionTitle>{t('alerts.sections.extra')}</SectionTitle>
      <PeriodCard id="tahajjud" />
      <SuhoorCard />
      <PeriodCard id="fridayHour" />
    </>
  );
}
