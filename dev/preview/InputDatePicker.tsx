import type { DatePickerProps } from '@/platform/views';

/** Stands in for the system date picker. */
export function InputDatePicker({
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      value={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme,
        accentColor,
        padding: 12,
        font: '17px system-ui',
        border: 0,
        borderRadius: 12,
      }}
    />
  );
}
