import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, Pressable, type View } from 'react-native';
import {
  createAccessibilityActions,
  IconButton,
} from '../../../libs/components';
import { selectItemCount } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { createStyles, RADIUS, useTheme } from '../../../libs/styles';
import { CountRing } from '../../components/adhkar/CountRing';
import { describeCount } from '../../components/adhkar/labels';
import { useFormatter, usePlatform } from '../../hooks';
import type { ItemProps } from './itemProps';

const RING_SIZE = 112;

/** iOS has no live regions. */
function useIosAnnouncement(message: string): void {
  const { os } = usePlatform();
  const announcedMessage = useRef(message);
  useEffect(() => {
    if (os === 'ios' && message !== announcedMessage.current)
      AccessibilityInfo.announceForAccessibility(message);
    announcedMessage.current = message;
  }, [os, message]);
}

interface CountButtonProps extends ItemProps {
  ref?: Ref<View>;
  testID: string;
}

/** The ring of an expanded item: what a screen reader activates, and all that a tap re-renders. */
export function CountButton({
  ref,
  scope,
  item,
  dhikr,
  actions,
  testID,
}: CountButtonProps): ReactElement {
  const { t } = useFormatter();
  const { textScale } = useTheme();
  const styles = useStyles();
  const count = useAppSelector(state => selectItemCount(state, scope, item));
  const progress = describeCount(t, count, item.target);
  useIosAnnouncement(progress);
  return (
    <Pressable
      {...createAccessibilityActions([
        { label: t('common.undo'), onPress: () => actions.undoCount(item) },
      ])}
      ref={ref}
      role="button"
      aria-label={t('counter.count', { name: dhikr.title, progress })}
      aria-live="polite"
      onPress={() => actions.countItem(item)}
      onLongPress={() => actions.undoCount(item)}
      style={({ pressed }) => [styles.ring, pressed && styles.pressedRing]}
    >
      <CountRing
        size={Math.round(RING_SIZE * textScale)}
        count={count}
        target={item.target}
        testID={testID}
      />
    </Pressable>
  );
}

export function UndoButton({
  scope,
  item,
  dhikr,
  actions,
  variant,
}: ItemProps & { variant: 'plain' | 'neutral' }): ReactElement {
  const { t } = useFormatter();
  const isAtZero = useAppSelector(
    state => selectItemCount(state, scope, item) === 0,
  );
  return (
    <IconButton
      variant={variant}
      icon="undo"
      color="secondaryText"
      label={t('counter.undo', { name: dhikr.title })}
      disabled={isAtZero}
      onPress={() => actions.undoCount(item)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { alignSelf: 'center', borderRadius: RADIUS.pill },
  pressedRing: { backgroundColor: colors.accentTint },
}));
