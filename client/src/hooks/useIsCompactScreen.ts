import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SIZE = { width: 360, height: 680 };

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_SIZE.width;
}

/** Whether the screen is narrow or short. */
export function useIsCompactScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
