import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateTimePicker } from '../../../components/forms/DateTimePicker';
import type { DateTimePickerProps } from '../../../components/forms/dateTimeValue';
import { Icon } from '../../../components/Icon';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';

const CHIP_COUNT = 3;

interface QuickTimeChoicesProps<Value> {
  label: string;
  choices: Value[];
  value: Value | undefined;
  formatChoice: (value: Value) => string;
  onChange: (value: Value) => void;
  picker: Omit<DateTimePickerProps, 'children'>;
}

/** Three chips beside a picker. A picked value that no chip offers takes the last chip. */
export function QuickTimeChoices<Value>({
  choices,
  formatChoice,
  picker,
  ...chipProps
}: QuickTimeChoicesProps<Value>): ReactNode {
  const values = choices.slice(0, CHIP_COUNT);
  const selectedValue = chipProps.value;
  if (selectedValue !== undefined && !values.includes(selectedValue)) {
    values[CHIP_COUNT - 1] = selectedValue;
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <MaxFontScaleContext value={1.3}>
          <ChoiceChips
            {...chipProps}
            layout="fill"
            options={values.map((value) => ({ value, label: formatChoice(value) }))}
          />
        </MaxFontScaleContext>
      </View>
      <DateTimePicker {...picker}>
        <View className="h-12 w-12 items-center justify-center rounded-xl border border-border bg-surface">
          <Icon icon={picker.mode === 'date' ? Calendar : Clock} />
        </View>
      </DateTimePicker>
    </View>
  );
}
