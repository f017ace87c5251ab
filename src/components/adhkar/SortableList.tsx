import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { Icon, SwipeableRow, type MenuAction } from '../../../libs/components';
import { MIN_TOUCH_SIZE, SPACING } from '../../../libs/styles';
import { useFormatter, usePlatform } from '../../hooks';
import { SCREEN_CONTENT_STYLE } from '../Screen';
import { MenuRow, type MenuRowProps } from './MenuRow';

/** Longer than the distances at which a scroll and a swipe start, so that those win. */
const DRAG_ACTIVATION_DISTANCE = 16;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

export interface SortControls {
  startDrag: () => void;
  /** The alternatives to dragging. */
  moveActions: readonly MenuAction[];
}

interface SortableListProps<Row> {
  rows: readonly Row[];
  getId: (row: Row) => string;
  renderRow: (row: Row, sortControls: SortControls) => ReactElement;
  onReorder: (ids: string[]) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** A screen's scrolling content, with rows that `SortableRow` makes draggable. */
export function SortableList<Row>({
  rows,
  getId,
  renderRow,
  onReorder,
  header,
  footer,
}: SortableListProps<Row>): ReactElement {
  const { t } = useFormatter();
  const { haptics } = usePlatform();

  function moveRow(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const ids = rows.map(getId);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    onReorder(ids);
  }

  function renderItem({
    item,
    drag,
    isActive,
  }: RenderItemParams<Row>): ReactElement {
    const index = rows.indexOf(item);
    const moveActions: MenuAction[] = [];
    if (index > 0)
      moveActions.push({
        label: t('lists.moveUp'),
        icon: 'arrow-up',
        onPress: () => moveRow(index, index - 1),
      });
    if (index < rows.length - 1)
      moveActions.push({
        label: t('lists.moveDown'),
        icon: 'arrow-down',
        onPress: () => moveRow(index, index + 1),
      });
    return (
      <View style={[styles.row, isActive && styles.draggedRow]}>
        {renderRow(item, { startDrag: drag, moveActions })}
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={[...rows]}
      keyExtractor={getId}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      windowSize={RENDER_WINDOW_SIZE}
      onDragBegin={() => haptics.playEffect('tick')}
      onDragEnd={({ from, to }) => moveRow(from, to)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListFooterComponent={footer}
      containerStyle={styles.list}
      style={styles.list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

interface SortableRowProps extends MenuRowProps {
  sortControls: SortControls;
  deleteAction: MenuAction;
}

export function SortableRow({
  sortControls,
  deleteAction,
  actions,
  ...props
}: SortableRowProps): ReactElement {
  return (
    <SwipeableRow onDelete={deleteAction.onPress}>
      {({ disabled }) => (
        <MenuRow
          {...props}
          disabled={disabled}
          actions={[...actions, ...sortControls.moveActions, deleteAction]}
          accessory={
            <View
              aria-hidden
              testID="drag-handle"
              onStartShouldSetResponder={() => true}
              onResponderGrant={sortControls.startDrag}
              style={styles.handle}
            >
              <Icon name="drag-horizontal-variant" color="secondaryText" />
            </View>
          }
        />
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingBottom: SPACING.gap },
  draggedRow: { transform: [{ scale: 1.03 }] },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  } as ViewStyle,
});
