import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { LocalDate } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateInputProps } from '../platform/date-input.ts';
import { Button } from './Button.tsx';
import { formatDate } from './format.ts';
import { useTheme } from './theme.ts';

/** The pickers show a Date in the device's time zone. Noon is clear of daylight saving changes. */
function convertToPickerDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

function convertToLocalDate(pickerDate: Date): LocalDate {
  const timestamp = Date.UTC(pickerDate.getFullYear(), pickerDate.getMonth(), pickerDate.getDate());
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** The compact picker on iOS, and a button that opens the date dialog on Android. */
export function DeviceDateInput({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode: 'date',
    value: convertToPickerDate(value),
    minimumDate: convertToPickerDate(minDate),
    maximumDate: convertToPickerDate(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(convertToLocalDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accentGraphic}
        themeVariant={scheme}
      />
    );
  }
  return (
    <Button
      label={formatDate(value)}
      accessibilityLabel={`${label}, ${formatDate(value)}`}
      icon="calendar-days"
      variant="secondary"
      size="small"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
