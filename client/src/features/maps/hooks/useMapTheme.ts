import { MAP_COLORS, type MapColors, type MapTheme } from '@ghatline/domain/maps/mapColors';
import { useColorScheme } from 'react-native';

export function useMapTheme(): { theme: MapTheme; colors: MapColors } {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { theme, colors: MAP_COLORS[theme] };
}
