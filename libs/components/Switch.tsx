import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS } from '../styles';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

/** Drawn here because the native switch follows the system's direction, not the app's. */
function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={[styles.thumb, isOn && styles.activeThumb]}>
        {isOn && <Icon name="check" size={14} color="accent" />}
      </View>
    </View>
  );
}

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

type SwitchRowProps = SwitchProps & Omit<ListRowProps, 'onPress' | 'accessory'>;

/** A switch beside another control; `label` is for screen readers. */
export function Switch({
  label,
  isOn,
  onChange,
  testID,
}: SwitchProps & { label: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      testID={testID}
      onPress={() => onChange(!isOn)}
      style={useStyles().target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={<SwitchTrack isOn={isOn} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: 48,
    height: 28,
    paddingHorizontal: 4,
    justifyContent: 'center',
    alignItems: 'flex-start',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: colors.control,
  },
  activeTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryText,
  },
  activeThumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onAccent,
  },
}));
