import type { FontMetrics } from './fontStyle';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Follows the browser's text size up to `maxScale`, since it ignores `maxFontSizeMultiplier`. */
export function getFontStyle(
  { fontSize, lineHeight }: FontMetrics,
  maxScale: number,
): Record<keyof FontMetrics, string> {
  return {
    fontSize: `min(${fontSize / DEFAULT_ROOT_FONT_SIZE}rem, ${fontSize * maxScale}px)`,
    lineHeight: `min(${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem, ${lineHeight * maxScale}px)`,
  };
}
