import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type DateTimePickerProps, formatPart, replacePart } from './dateTimeValue';

/** A transparent input covers `children` and opens the browser's own picker. */
export function DateTimePicker({
  mode,
  label,
  value,
  isEmpty = false,
  onChange,
  minimumDate,
  children,
}: DateTimePickerProps): ReactNode {
  return (
    <View className="rounded-xl outline-2 outline-primary focus-within:outline">
      {children}
      <input
        type={mode}
        aria-label={label}
        required
        value={isEmpty ? '' : formatPart(value, mode)}
        min={mode === 'date' && minimumDate ? formatPart(minimumDate, mode) : undefined}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(replacePart(value, mode, target.value))}
        // A year of five or more digits does not parse as a date.
        max={mode === 'date' ? '9999-12-31' : undefined}
      />
    </View>
  );
}
