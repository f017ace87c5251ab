import type { ReactElement } from 'react';
import { Touchable } from '../../../libs/components';
import { selectItemCount } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { createStyles, RADIUS, SPACING } from '../../../libs/styles';
import { CountRing } from '../../components/adhkar/CountRing';
import type { ItemProps } from './itemProps';

const RING_SIZE = 64;

/** Repeats the active item's ring while it is scrolled out of view. A screen reader uses the original. */
export function FloatingCount({
  scope,
  item,
  actions,
}: Omit<ItemProps, 'dhikr'>): ReactElement {
  const styles = useStyles();
  const count = useAppSelector(state => selectItemCount(state, scope, item));
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID="floating-count"
      onPress={() => actions.countItem(item)}
      onLongPress={() => actions.undoCount(item)}
      style={styles.button}
    >
      <CountRing size={RING_SIZE} count={count} target={item.target} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  button: {
    position: 'absolute',
    bottom: SPACING.gap,
    alignSelf: 'center',
    padding: SPACING.tiny,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.brightAccent,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));
