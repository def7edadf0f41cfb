import { formatMoney } from '@ghatline/domain/expenses/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from '../../../components/Text';
import type { ColorToken } from '../../../theme/colors';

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
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      <Text variant={variant} color={color} isTabular>
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}
