import { useRef, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import {
  Card,
  Icon,
  RowLabels,
  Text,
  Touchable,
} from '../../../libs/components';
import { selectItemCount } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { SPACING } from '../../../libs/styles';
import { describeCount, formatCount } from '../../components/adhkar/labels';
import { useFormatter, usePlatform } from '../../hooks';
import { UndoButton } from './CountButton';
import type { ItemProps } from './itemProps';

export const COLLAPSED_ITEM_HEIGHT = 52;

export function CollapsedItem({
  isPremature,
  ...itemProps
}: ItemProps & {
  isPremature: boolean;
}): ReactElement {
  const { scope, item, dhikr, actions } = itemProps;
  const { t } = useFormatter();
  const { haptics } = usePlatform();
  const isLongPressHeld = useRef(false);
  const count = useAppSelector(state => selectItemCount(state, scope, item));
  const isDone = count === item.target;
  const note = isPremature
    ? t('counter.premature')
    : item.label && t(`counter.labels.${item.label}`);

  function handleLongPress(): void {
    isLongPressHeld.current = true;
    haptics.playEffect('tick');
  }

  // Undoing moves the rows, so it waits for the release, which must not press whatever moves there.
  function handleRelease(event: GestureResponderEvent): void {
    if (!isLongPressHeld.current) return;
    isLongPressHeld.current = false;
    event.preventDefault();
    actions.undoCount(item);
  }

  return (
    <Card size="small" testID="collapsed-dhikr" style={styles.card}>
      <Touchable
        aria-label={[dhikr.title, note, describeCount(t, count, item.target)]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={false}
        onPress={() => actions.expandItem(item)}
        onLongPress={handleLongPress}
        onPressOut={handleRelease}
        style={[styles.control, count === 0 && styles.soleControl]}
      >
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          color={isDone ? 'accent' : 'secondaryText'}
        />
        <RowLabels
          variant="body"
          color={isDone ? 'secondaryText' : 'text'}
          title={dhikr.title}
          subtitle={note}
        />
        <Text variant="secondary" direction="ltr" isTabular>
          {formatCount(count, item.target)}
        </Text>
      </Touchable>
      {count > 0 && <UndoButton {...itemProps} variant="plain" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, paddingEnd: SPACING.tiny },
  control: {
    flex: 1,
    minHeight: COLLAPSED_ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.tiny,
    paddingStart: SPACING.screen,
  },
  soleControl: { paddingEnd: SPACING.gap },
});
