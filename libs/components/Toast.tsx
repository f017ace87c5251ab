import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../styles';
import { Banner } from './Banner';
import type { Action } from './Button';

const DURATION_MS = { plain: 4000, withAction: 8000 };
/** Clears the tab bar and the countdown strip. */
const BOTTOM_OFFSET = 104;

interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows a passing message, replacing the previous one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action
      ? DURATION_MS.withAction
      : DURATION_MS.plain;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View style={[styles.toast, toast.isError && styles.errorToast]}>
            <Banner
              testID="toast"
              tone={toast.isError ? 'danger' : 'accent'}
              icon={
                toast.isError ? 'alert-circle-outline' : 'check-circle-outline'
              }
              message={toast.message}
              action={
                action && {
                  label: action.label,
                  onPress: () => {
                    setToast(undefined);
                    action.onPress();
                  },
                }
              }
            />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  overlay: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.screen,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.chip + 1,
    borderWidth: 1,
    borderColor: colors.brightAccent,
    boxShadow: cardShadow,
  },
  errorToast: { borderColor: colors.danger },
}));
