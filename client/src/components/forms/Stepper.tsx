import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, subtitle, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      action={
        <View className="flex-row items-center gap-1">
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            variant="round"
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite" variant="label" isTabular className="min-w-10 text-center">
            {value}
          </Text>
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            variant="round"
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}
