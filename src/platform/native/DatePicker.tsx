import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {logError} from '../../utils/logError';
import type {DatePickerProps} from '../componentProps';

// Both pickers use the device's time zone, and a string without a time would be parsed as UTC.
function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map(part => String(part).padStart(2, '0')).join('-');
}

// Uses the imperative API: the library's component resets the dialog whenever a callback changes.
function DialogDatePicker({value, onChange, onDismiss}: DatePickerProps): null {
  const getInitialDate = useEffectEvent(() => parseLocalDate(value));
  const handleClose = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) {
      onChange(formatLocalDate(selectedDate));
    }
    onDismiss();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: error => {
        logError('DateTimePickerAndroid.open failed', error);
        handleClose();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch((error: unknown) =>
        logError('DateTimePickerAndroid.dismiss failed', error),
      );
    };
  }, []);

  return null;
}

function InlineDatePicker({
  value,
  accessibilityLabel,
  locale,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseLocalDate(value)}
      accessibilityLabel={accessibilityLabel}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(formatLocalDate(date))}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
