import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../libs/components';

export function NoLocationCard({
  title,
  message,
}: {
  title?: string;
  message?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateCard
      icon="map-marker-question-outline"
      title={title ?? t('common.timesUnavailable')}
      message={message ?? t('common.timesUnavailableMessage')}
      action={{
        label: t('common.setLocation'),
        onPress: () => navigation.navigate('Locations'),
      }}
    />
  );
}
