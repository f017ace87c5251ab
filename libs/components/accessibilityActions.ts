import type { AccessibilityProps } from 'react-native';
import type { Action } from './Button';

export type AccessibilityActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns the props that offer `actions` in the actions menu of VoiceOver and TalkBack. */
export function createAccessibilityActions(
  actions: readonly Action[],
): AccessibilityActionProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
