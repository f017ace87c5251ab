import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../libs/components';
import {
  getHizbOfAyah,
  getJuzOfAyah,
  getPageRange,
} from '../../../libs/core/quran';
import { SPACING } from '../../../libs/styles';
import { NumberMedallion } from '../../components/quran/NumberMedallion';
import { useFormatter } from '../../hooks';

const LABEL_PROPS = {
  variant: 'secondary',
  isCentered: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  style: { flex: 1 },
} as const;

/** A page's juz, number and hizb. Pressing them asks where to go. */
export function PageLabels({
  page,
  onPress,
}: {
  page: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const { start } = getPageRange(page);
  const juz = t('quran.juz', { juz: getJuzOfAyah(start) });
  const hizb = t('quran.hizb', { hizb: getHizbOfAyah(start) });
  return (
    <Touchable
      testID="page-labels"
      aria-label={[t('quran.page', { page }), juz, hizb, t('goTo.title')].join(
        '. ',
      )}
      aria-live="polite"
      onPress={onPress}
      style={styles.labels}
    >
      <Text {...LABEL_PROPS}>{juz}</Text>
      <NumberMedallion number={page} size={38} />
      <Text {...LABEL_PROPS}>{hizb}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
});
