import { formatTime } from '@ghatline/domain/common/format';
import { toIndiaTime } from '@ghatline/domain/common/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { DateTimePicker } from './DateTimePicker';
import type { DateTimePickerProps } from './dateTimeValue';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { FieldValue } from './FieldValue';

const MODES = {
  date: {
    icon: Calendar,
    formatValue: (value: Date): string => toIndiaTime(value).format('ddd D MMM YYYY'),
  },
  time: { icon: Clock, formatValue: formatTime },
};

interface DateTimeFieldProps
  extends Omit<DateTimePickerProps, 'value' | 'children'>, FieldMessageProps {
  value: Date | null;
  /** Where the picker opens while `value` is null. */
  defaultValue?: Date;
  placeholder?: string;
  className?: string;
}

export function DateTimeField({
  value,
  defaultValue = new Date(),
  placeholder,
  error,
  hint,
  className,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { icon, formatValue } = MODES[pickerProps.mode];
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      <DateTimePicker {...pickerProps} value={value ?? defaultValue} isEmpty={value === null}>
        <FieldValue
          label={pickerProps.label}
          value={value && formatValue(value)}
          placeholder={placeholder}
          trailingIcon={icon}
          error={error}
        />
      </DateTimePicker>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
