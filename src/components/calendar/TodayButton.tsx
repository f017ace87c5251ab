import type { ReactElement } from 'react';
import { IconButton } from '../../../libs/components';
import { useFormatter } from '../../hooks';

/** The header action of a screen that is showing another day or month. */
export function TodayButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useFormatter();
  return (
    <IconButton
      variant="plain"
      color="accent"
      icon="calendar-today"
      label={t('calendar.showToday')}
      onPress={onPress}
    />
  );
}
