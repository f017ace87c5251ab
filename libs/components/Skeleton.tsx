import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, useTheme } from '../styles';
import { Column } from './Stack';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({
  rowCount = 5,
  rowHeight = 72,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowStyle = {
    height: rowHeight,
    borderRadius: RADIUS.smallCard,
    backgroundColor: colors.border,
    opacity: 0.6,
  };
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="skeleton"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyle} />
      ))}
    </Column>
  );
}
