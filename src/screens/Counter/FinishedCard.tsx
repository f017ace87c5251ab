import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StateCard } from '../../../libs/components';
import { isRapidTap } from '../../../libs/core/adhkar';
import { useFormatter, usePlatform } from '../../hooks';

export function FinishedCard({
  minHeight,
}: {
  minHeight: number;
}): ReactElement {
  const { t } = useFormatter();
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const [mountInstant] = useState(clock.getTime);
  // The button appears where the ring was, so an extra tap must not close the screen.
  const closeScreen = (): void => {
    if (!isRapidTap(clock.getTime(), mountInstant)) navigation.goBack();
  };
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(t('counter.finishedTitle')),
    [t],
  );
  return (
    <View style={{ minHeight }}>
      <StateCard
        testID="list-finished"
        icon="check"
        title={t('counter.finishedTitle')}
        message={t('counter.finishedMessage')}
        action={{ label: t('common.done'), onPress: closeScreen }}
      />
    </View>
  );
}
