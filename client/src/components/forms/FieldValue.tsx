import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldValueProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  error?: string | null;
  /** Smaller text, for fields that share a row. */
  isCompact?: boolean;
}

/** The look of a field whose value is chosen and not typed. */
export function FieldValue({
  label,
  value,
  placeholder = 'Choose',
  leading,
  trailingIcon = ChevronDown,
  error,
  isCompact = false,
}: FieldValueProps): ReactNode {
  return (
    <View
      className={joinClassNames(
        'min-h-14 flex-row items-center gap-2 rounded-xl border bg-input px-3 py-1.5',
        error ? 'border-danger-text' : 'border-input-border',
      )}
    >
      {leading}
      <View className="flex-1">
        <Text
          variant="caption"
          color="input-muted"
          numberOfLines={1}
          maxFontSizeMultiplier={isCompact ? 1.2 : undefined}
        >
          {label}
        </Text>
        <Text
          variant={isCompact ? 'small' : 'body'}
          weight={value ? 'medium' : 'regular'}
          color={value ? 'foreground' : 'input-muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={isCompact ? 1.3 : 1.6}
        >
          {value || placeholder}
        </Text>
      </View>
      <Icon icon={trailingIcon} size={16} color="input-muted" />
    </View>
  );
}
