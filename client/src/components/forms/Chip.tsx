import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { joinClassNames } from '../../theme/classNames';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Checkable } from './Checkable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
  className?: string;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  onPress,
  className,
}: ChipProps): ReactNode {
  const color = isSelected ? 'green-text' : 'foreground';
  const chipClassName = joinClassNames(
    'min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-xl border px-3',
    isSelected ? 'border-primary bg-green-fill' : 'border-border bg-surface',
    className,
  );
  const content = (
    <>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {label}
      </Text>
    </>
  );
  return role === 'button' ? (
    <Touchable onPress={() => onPress()} className={chipClassName}>
      {content}
    </Touchable>
  ) : (
    <Checkable
      role={role}
      isChecked={isSelected}
      onChange={() => onPress()}
      className={chipClassName}
    >
      {content}
    </Checkable>
  );
}
