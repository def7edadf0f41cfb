import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { joinClassNames } from '../theme/classNames';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { frameClass: 'bg-primary px-3', color: 'on-primary' },
  tonal: { frameClass: 'bg-green-fill px-3', color: 'green-text' },
  outline: { frameClass: 'border border-input-border px-3', color: 'foreground' },
  danger: { frameClass: 'bg-danger px-3', color: 'white' },
  dangerOutline: { frameClass: 'border border-input-border px-3', color: 'danger-text' },
  inverse: { frameClass: 'bg-foreground px-3', color: 'background' },
  neutral: { frameClass: 'bg-neutral-fill px-3', color: 'foreground' },
  text: { frameClass: 'min-w-12', color: 'primary' },
} as const;

/** Buttons are pinned or share a row, so a label grows less than the content's text. */
const MAX_FONT_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export type LabelledAction = Pick<ButtonProps, 'label' | 'onPress'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'medium' : 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { frameClass } = VARIANTS[isDisabled && variant !== 'text' ? 'neutral' : variant];
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 rounded-xl py-1',
        size === 'large' ? 'min-h-14' : 'min-h-12',
        frameClass,
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'label' : 'smallLabel'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
