import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import { Touchable } from './Touchable';

const PADDING_CLASSES = { default: 'p-4', compact: 'p-3', rows: 'px-4', none: '' };

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isSelected = false,
  padding = 'default',
  className,
}: CardProps): ReactNode {
  const cardClassName = joinClassNames(
    'overflow-hidden rounded-2xl border bg-surface',
    isSelected ? 'border-primary' : 'border-border',
    PADDING_CLASSES[padding],
    className,
  );
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={cardClassName}>
      {children}
    </Touchable>
  );
}
