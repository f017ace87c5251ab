import { memo, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Library } from '../../../libs/core/library';
import { SPACING } from '../../../libs/styles';
import { useDhikrItem } from '../../components/adhkar/useLibrary';
import { CollapsedItem } from './CollapsedItem';
import { ExpandedItem } from './ExpandedItem';
import type { PressHandlers } from './itemProps';

interface CounterItemProps extends Omit<
  ComponentProps<typeof ExpandedItem>,
  'dhikr' | 'pressHandlers'
> {
  library: Library;
  isExpanded: boolean;
}

export const CounterItem = memo(function CounterItem({
  library,
  isExpanded,
  ringRef,
  minHeight,
  ...props
}: CounterItemProps): ReactElement {
  const { item, actions } = props;
  const dhikr = useDhikrItem(library, item.itemId);
  // A long press reopens a collapsed item under the finger, whose release must not count.
  const isReopening = useRef(false);
  const pressHandlers: PressHandlers = {
    onPressIn: () => {
      isReopening.current = false;
    },
    onPress: () => {
      if (!isExpanded) actions.expandItem(item);
      else if (!isReopening.current) actions.countItem(item);
    },
    onLongPress: () => {
      isReopening.current = !isExpanded;
      actions.undoCount(item);
    },
  };
  return (
    <View style={styles.row}>
      {isExpanded ? (
        <ExpandedItem
          key={props.item.itemId}
          {...props}
          dhikr={dhikr}
          pressHandlers={pressHandlers}
          ringRef={ringRef}
          minHeight={minHeight}
        />
      ) : (
        <CollapsedItem {...props} dhikr={dhikr} pressHandlers={pressHandlers} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.gap } });
