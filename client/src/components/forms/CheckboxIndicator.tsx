import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';

export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md ${isChecked ? 'bg-primary' : 'border-2 border-muted'}`}
    >
      {isChecked && <Icon icon={Check} size={16} color="on-primary" />}
    </View>
  );
}
