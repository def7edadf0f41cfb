import type { TextStyle } from 'react-native';

export interface FontMetrics {
  fontSize: number;
  lineHeight: number;
}

/** A phone scales these by the system's text size, up to the text's `maxFontSizeMultiplier`. */
export function getFontStyle({ fontSize, lineHeight }: FontMetrics, _maxScale: number): TextStyle {
  return { fontSize, lineHeight };
}
