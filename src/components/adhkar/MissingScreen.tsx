import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StateCard } from '../../../libs/components';
import { useFormatter } from '../../hooks';
import { Screen } from '../Screen';

/** Shown for a link to an unknown list or chapter, and for a list that sync deletes while it is open. */
export function MissingScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <StateCard
        icon="playlist-remove"
        title={t('lists.missingTitle')}
        message={t('lists.missingMessage')}
        action={{
          label: t('common.close'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}
