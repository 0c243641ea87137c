import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { PrintFormValues } from '@contracts/printForm';
import { ActionButton } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import { useToday } from '@/hooks/useToday';
import { usePalette } from '@/theme';
import { formatCalendarDate } from '@/utils/calendarDate';
import { FieldRow } from './FieldRow';

export function DateField({ control }: { control: Control<PrintFormValues> }) {
  const palette = usePalette();
  const { DatePicker } = useServices();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'printedOn' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <FieldRow label="Date" error={fieldState.error?.message}>
        <ActionButton
          variant="plain"
          icon={Calendar}
          label={formatCalendarDate(field.value, today)}
          onPress={togglePicker}
        />
      </FieldRow>
      {isPickerOpen && (
        <View style={styles.picker}>
          <DatePicker
            value={field.value}
            maximumDate={today}
            colorScheme={palette.scheme}
            accentColor={palette.accent}
            onChange={field.onChange}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
