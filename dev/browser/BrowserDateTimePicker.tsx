import type { ReactElement } from 'react';
import { RADIUS, SPACING, useTheme } from '../../libs/styles';
import { PickerSheet } from '../../src/platform/PickerSheet';
import type { DateTimePickerProps } from '../../src/platform/system';

export function BrowserDateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => (
        <input
          data-testid="date-time-input"
          aria-label={props.title}
          type={props.mode}
          min={props.minimumDate}
          max={props.maximumDate}
          value={draft}
          onChange={event => setDraft(event.target.value)}
          style={{
            padding: SPACING.gap,
            border: 0,
            borderRadius: RADIUS.chip,
            font: '18px system-ui',
            color: colors.text,
            background: colors.control,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      )}
    />
  );
}
