import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../../theme/classNames';

/** The amounts at the two ends of the chart. They include zero. */
export interface BarScale {
  minMinor: number;
  maxMinor: number;
}

interface BalanceBarProps {
  scale: BarScale;
  amountMinor: number;
  /** The balance before payments, drawn in grey behind the current one. */
  originalMinor: number;
}

export function BalanceBar({
  scale: { minMinor, maxMinor },
  amountMinor,
  originalMinor,
}: BalanceBarProps): ReactNode {
  const toPercent = (lengthMinor: number): `${number}%` =>
    `${(100 * lengthMinor) / (maxMinor - minMinor || 1)}%`;

  function renderBar(valueMinor: number, colorClass: string): ReactNode {
    if (valueMinor === 0) return null;
    const width = toPercent(Math.abs(valueMinor));
    return (
      <View
        className={joinClassNames(
          'absolute h-5 min-w-0.5',
          valueMinor > 0 ? 'rounded-r-md' : 'rounded-l-md',
          colorClass,
        )}
        style={
          valueMinor > 0
            ? { left: toPercent(-minMinor), width }
            : { right: toPercent(maxMinor), width }
        }
      />
    );
  }

  return (
    <View className="min-h-8 flex-1 justify-center self-stretch">
      {renderBar(originalMinor, 'bg-input-border')}
      {renderBar(amountMinor, amountMinor > 0 ? 'bg-primary' : 'bg-danger-text')}
      <View
        className="absolute inset-y-0 w-px bg-input-border"
        style={{ left: toPercent(-minMinor) }}
      />
    </View>
  );
}
