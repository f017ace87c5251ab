import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PRAYERS } from '../../../libs/core/prayer';
import { RADIUS, SPACING, useContentSize } from '../../../libs/styles';

/** Widths at the default text size. */
const DATE_WIDTH = 68;
const MIN_TIME_WIDTH = 42;
const COLUMN_COUNTS = [6, 3, 2];

interface TimetableLineProps extends ViewProps {
  dateLabels?: ReactNode;
  /** One for each of the six times. */
  cells: ReactNode[];
}

/**
 * The columns that the header and the days share. Where they do not fit, the date moves above
 * the times, and then the times wrap.
 */
export function TimetableLine({
  dateLabels,
  cells,
  style,
  ...props
}: TimetableLineProps): ReactElement {
  const { contentWidth, textScale } = useContentSize();
  const width = (contentWidth - 2 * SPACING.tiny) / textScale;
  const isDateInline = width >= DATE_WIDTH + PRAYERS.length * MIN_TIME_WIDTH;
  const columnCount =
    COLUMN_COUNTS.find(count => count * MIN_TIME_WIDTH <= width) ?? 1;
  return (
    <View {...props} style={[styles.line, isDateInline && styles.row, style]}>
      <View
        style={[
          styles.date,
          isDateInline ? { width: DATE_WIDTH * textScale } : styles.dateAbove,
        ]}
      >
        {dateLabels}
      </View>
      <View style={[styles.cells, isDateInline && styles.inlineCells]}>
        {cells.map((cell, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { flexBasis: `${Math.floor(100 / columnCount)}%` },
            ]}
          >
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { padding: SPACING.tiny, borderRadius: RADIUS.iconBox },
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { paddingHorizontal: SPACING.tiny },
  dateAbove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  inlineCells: { flex: 1 },
  cell: { flexGrow: 1, alignItems: 'center' },
});
