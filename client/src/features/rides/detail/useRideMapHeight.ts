import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';

const REGULAR_HEIGHT = 260;
const COMPACT_HEIGHT = 208;

/** Includes the status bar, which the map reaches under. */
export function useRideMapHeight(): number {
  const { top } = useSafeAreaInsets();
  return top + (useIsCompactScreen() ? COMPACT_HEIGHT : REGULAR_HEIGHT);
}
