import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldMessage';
import { FieldValue, type FieldValueProps } from './FieldValue';

interface FieldButtonProps extends FieldValueProps {
  onPress: () => void;
  hint?: string;
  className?: string;
}

export function FieldButton({
  onPress,
  hint,
  className,
  ...valueProps
}: FieldButtonProps): ReactNode {
  const { label, value, error } = valueProps;
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={() => onPress()}
        className="rounded-xl"
      >
        <FieldValue {...valueProps} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
