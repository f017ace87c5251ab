import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSettings } from '../../../libs/redux/hooks';
import { createTheme, ThemeContext, useTheme } from '../../../libs/styles';

/** Applies the reader's day or night palette, which may differ from the app's theme. */
export function ReaderTheme({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const appTheme = useTheme();
  const isFocused = useIsFocused();
  const { palette } = useSettings('readerSettings');
  const isDark = palette === 'app' ? appTheme.isDark : palette === 'night';
  const theme = useMemo(
    () =>
      isDark === appTheme.isDark
        ? appTheme
        : createTheme({ ...appTheme, isDark }),
    [appTheme, isDark],
  );
  return (
    <ThemeContext value={theme}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </ThemeContext>
  );
}
