import { formatMoney } from '@ghatline/domain/expenses/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from '../../../components/Text';
import type { ColorToken } from '../../../theme/colors';

/** An amount cannot wrap, and ₹11,00,000.49 must fit a card on a 320-point screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, subheading: 1.3 };

interface MoneyProps {
  amountMinor: number;
  /** A caption above the amount. */
  label?: string;
  variant?: TextVariant;
  color?: ColorToken;
  className?: string;
}

export function Money({
  amountMinor,
  label,
  variant = 'label',
  color,
  className,
}: MoneyProps): ReactNode {
  return (
    <View accessible={label !== undefined} className={className}>
      {label !== undefined && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      )}
      <Text
        variant={variant}
        color={color}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      >
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}
