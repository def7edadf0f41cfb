import { useUnstableNativeVariable } from 'nativewind';
import type { ColorToken } from './colors';

/** The value of `token` in the current theme, for props that take a colour and no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useUnstableNativeVariable(`--color-${token}`));
}
