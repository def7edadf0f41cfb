import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// Large type is already legible, so it grows less than body text with the system's text size.
const VARIANTS = {
  countdown: { sizeClass: 'text-[96px] leading-[112px]', weight: 'bold', maxScale: 1 },
  display: { sizeClass: 'text-3xl tracking-[-0.6px]', weight: 'bold', maxScale: 1.4 },
  title: { sizeClass: 'text-2xl tracking-[-0.4px]', weight: 'bold', maxScale: 1.6 },
  heading: { sizeClass: 'text-xl tracking-[-0.2px]', weight: 'bold', maxScale: 1.8 },
  subheading: { sizeClass: 'text-lg leading-6', weight: 'semibold', maxScale: 2 },
  label: { sizeClass: 'text-base', weight: 'semibold', maxScale: 2 },
  body: { sizeClass: 'text-base', weight: 'regular', maxScale: 2 },
  smallLabel: { sizeClass: 'text-sm', weight: 'semibold', maxScale: 2 },
  small: { sizeClass: 'text-sm', weight: 'regular', maxScale: 2 },
  caption: { sizeClass: 'text-xs', weight: 'regular', maxScale: 2 },
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Digits of equal width, for money, distance and time. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  isTabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { sizeClass, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={joinClassNames(sizeClass, WEIGHT_CLASSES[weight], `text-${color}`, className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...textProps}
    />
  );
}
