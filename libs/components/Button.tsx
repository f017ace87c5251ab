import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme, type ColorName } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'plain' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'control', foreground: 'text' },
  plain: { foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="label" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isBusy'> {
  icon: IconName;
  color?: ColorName;
  isDirectionFixed?: boolean;
}

/** A round button whose `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'neutral',
  color,
  isDirectionFixed,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.iconButton,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={background ? 20 : 26}
        color={color ?? (background ? foreground : 'text')}
        isDirectionFixed={isDirectionFixed}
      />
    </Touchable>
  );
}

/** The optional button of a banner, state card or toast. */
export interface Action {
  label: string;
  onPress: () => void;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
  },
  iconButton: {
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
