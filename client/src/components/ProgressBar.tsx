import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Above this count, segments are too narrow to tell apart on a small screen. */
const MAX_SEGMENT_COUNT = 30;

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  /** Draws one segment per unit of `max`. */
  isSegmented?: boolean;
}

export function ProgressBar({
  value,
  max,
  label,
  isSegmented = false,
}: ProgressBarProps): ReactNode {
  const clampedValue = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(clampedValue)}
      className="flex-row gap-1"
    >
      {isSegmented && max <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            className={`h-3 flex-1 rounded ${index < value ? 'bg-primary' : 'bg-border'}`}
          />
        ))
      ) : (
        <View className="h-2 flex-1 overflow-hidden rounded-full bg-border">
          <View
            className="h-2 rounded-full bg-primary"
            style={{ width: `${max > 0 ? (clampedValue / max) * 100 : 0}%` }}
          />
        </View>
      )}
    </View>
  );
}
