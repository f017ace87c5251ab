import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DayStatus } from '../../../libs/core/adhkar';
import type { IsoDate } from '../../../libs/core/time';
import { selectHistory } from '../../../libs/redux/adhkar';
import { SPACING, useTheme, type ColorName } from '../../../libs/styles';
import { useFocusedSelector } from '../../components/adhkar/useFocusedSelector';
import { useFormatter } from '../../hooks';

const STRIP_HEIGHT = 12;
const MARK_WIDTH = 3;
const MARKS: readonly {
  status: DayStatus;
  height: number;
  color: ColorName;
}[] = [
  { status: 'empty', height: 3.5, color: 'border' },
  { status: 'partial', height: 6, color: 'brightAccent' },
  { status: 'complete', height: STRIP_HEIGHT, color: 'brightAccent' },
];

/** One mark for each of the last 30 days, with `currentDate` at the end of the line. */
export function HistoryStrip({
  listId,
  currentDate,
}: {
  listId: string;
  currentDate: IsoDate;
}): ReactElement {
  const { t } = useFormatter();
  const { colors, direction } = useTheme();
  const history = useFocusedSelector(state =>
    selectHistory(state, listId, currentDate),
  );
  const statuses = direction === 'rtl' ? [...history].reverse() : history;
  const findIndexes = (status: DayStatus): number[] =>
    statuses.flatMap((value, index) => (value === status ? index : []));
  return (
    <View
      accessible
      role="img"
      aria-label={t('lists.historySummary', {
        complete: findIndexes('complete').length,
        partial: findIndexes('partial').length,
      })}
      style={styles.strip}
    >
      <Svg
        width="100%"
        height={STRIP_HEIGHT}
        viewBox={`-0.5 0 ${statuses.length} ${STRIP_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {MARKS.map(({ status, height, color }) => (
          <Path
            key={status}
            d={findIndexes(status)
              .map(
                index =>
                  `M${index} ${STRIP_HEIGHT - MARK_WIDTH / 2}v${MARK_WIDTH - height}`,
              )
              .join('')}
            stroke={colors[color]}
            strokeWidth={MARK_WIDTH}
            strokeLinecap="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', maxWidth: 180, marginTop: SPACING.tiny },
});
