import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { uses24HourClock } from 'react-native-localize';
import { useTheme } from '../../../../libs/styles';
import { PickerSheet } from '../../PickerSheet';
import type { DateTimePickerProps } from '../../system';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers work in the device's zone. Noon, and this date for a time, avoid DST gaps. */
function parseValue(mode: PickerMode, value: string): Date {
  return moment(
    mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`,
  ).toDate();
}

function formatValue(mode: PickerMode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function parseBounds(props: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: props.minimumDate
      ? parseValue('date', props.minimumDate)
      : undefined,
    maximumDate: props.maximumDate
      ? parseValue('date', props.maximumDate)
      : undefined,
  };
}

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseBounds(props),
      mode,
      value: parseValue(mode, value),
      is24Hour: uses24HourClock(),
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onChange(formatValue(mode, date));
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors, isDark, language } = useTheme();
  const { mode } = props;
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => (
        <DateTimePicker
          {...parseBounds(props)}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // A time picker keeps the device's locale, and with it the device's clock format.
          locale={mode === 'date' ? language : undefined}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          style={{ alignSelf: 'center' }}
          value={parseValue(mode, draft)}
          onValueChange={(_event, date) => setDraft(formatValue(mode, date))}
        />
      )}
    />
  );
}
