import { type ReactNode, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { joinClassNames } from '../theme/classNames';
import type { ColorToken } from '../theme/colors';
import { getFontStyle } from '../theme/fontStyle';
import { MaxFontScaleContext } from './MaxFontScaleContext';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// Larger type grows less with the system's text size, so that long words fit a phone's width.
const VARIANTS = {
  countdown: { fontSize: 96, lineHeight: 112, weight: 'bold', maxScale: 1 },
  display: { fontSize: 30, lineHeight: 36, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.6 },
  label: { fontSize: 16, lineHeight: 24, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 1.75 },
  smallLabel: { fontSize: 14, lineHeight: 20, weight: 'semibold', maxScale: 1.7 },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 1.7 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 1.8 },
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextVariant = keyof typeof VARIANTS;

const TRACKING_CLASSES: Partial<Record<TextVariant, string>> = {
  display: 'tracking-[-0.6px]',
  title: 'tracking-[-0.4px]',
  heading: 'tracking-[-0.2px]',
};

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
  maxFontSizeMultiplier,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? VARIANTS[variant].maxScale,
    useContext(MaxFontScaleContext),
  );
  return (
    <NativeText
      // ARIA requires a level with an explicit `heading` role.
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={maxScale}
      className={joinClassNames(
        TRACKING_CLASSES[variant],
        WEIGHT_CLASSES[weight],
        `text-${color}`,
        className,
      )}
      style={[
        getFontStyle(VARIANTS[variant], textProps.allowFontScaling === false ? 1 : maxScale),
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
