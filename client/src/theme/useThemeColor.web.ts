import type { ColorToken } from './colors';
import { useThemeName } from './useThemeName';

// `getComputedStyle` forces a style recalculation, which is too slow to repeat for every icon.
const colorCache = new Map<string, string>();

export function useThemeColor(token: ColorToken): string {
  const cacheKey = `${useThemeName()}:${token}`;
  const color =
    colorCache.get(cacheKey) ||
    getComputedStyle(document.documentElement).getPropertyValue(`--color-${token}`).trim();
  colorCache.set(cacheKey, color);
  return color;
}
