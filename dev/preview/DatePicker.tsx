import type {DatePickerProps} from '../../src/platform/componentProps';

export function DatePicker({value, accessibilityLabel, colorScheme, onChange}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      max="9999-12-31"
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        colorScheme,
        padding: 12,
        border: '1px solid',
        borderRadius: 14,
        font: '16px Outfit-Regular',
      }}
    />
  );
}
