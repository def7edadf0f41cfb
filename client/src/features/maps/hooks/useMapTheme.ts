import { MAP_COLORS, type MapColors, type MapTheme } from '@ghatline/domain/maps/mapColors';
import { useThemeName } from '../../../theme/useThemeName';

export function useMapTheme(): { theme: MapTheme; colors: MapColors } {
  const theme = useThemeName();
  return { theme, colors: MAP_COLORS[theme] };
}
