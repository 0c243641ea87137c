import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '@/utils/calendarDate';
import type { DatePickerProps } from '../views';

export function DatePicker(props: DatePickerProps) {
  // On Android, a new callback reopens the dialog and resets the user's selection.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    propsRef.current.onChange(toCalendarDate(date));
    // The Android dialog has closed itself, so the caller must unmount it.
    if (Platform.OS === 'android') {
      propsRef.current.onDismiss();
    }
  }, []);
  const handleDismiss = useCallback(() => propsRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseCalendarDate(props.value)}
      maximumDate={endOfDay(parseCalendarDate(props.maximumDate))}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
