import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface LabelledSymbolProps {
  symbol: ReactNode;
  symbolSize: number;
  /** Relative to the centre of the symbol. Without it, there is no label. */
  labelBox?: Box | null;
  children: ReactNode;
}

/** A box is wider than its label, so a label beside the symbol is aligned towards it. */
function getAlignmentClass({ x, y }: Box, symbolSize: number): string {
  if (Math.abs(y) >= symbolSize / 2) return 'justify-center';
  return x > 0 ? 'justify-start' : 'justify-end';
}

/** The content of a marker with a label. It is symmetric, since a marker is centred on its point. */
export function LabelledSymbol({
  symbol,
  symbolSize,
  labelBox,
  children,
}: LabelledSymbolProps): ReactNode {
  if (!labelBox) return symbol;
  const width = Math.max(symbolSize, 2 * Math.abs(labelBox.x) + labelBox.width);
  const height = Math.max(symbolSize, 2 * Math.abs(labelBox.y) + labelBox.height);
  return (
    <View className="items-center justify-center" style={{ width, height }}>
      {symbol}
      <View
        className={`absolute flex-row ${getAlignmentClass(labelBox, symbolSize)}`}
        style={{
          left: (width - labelBox.width) / 2 + labelBox.x,
          top: (height - labelBox.height) / 2 + labelBox.y,
          width: labelBox.width,
        }}
      >
        {children}
      </View>
    </View>
  );
}
