import { type DimensionValue, PixelRatio } from 'react-native';

/** The width of a tabular digit at a font size of 14. */
const DIGIT_WIDTH = 9.2;

export function getAmountWidth(digitCount: number, maxFontScale: number): DimensionValue {
  return digitCount * DIGIT_WIDTH * Math.min(PixelRatio.getFontScale(), maxFontScale);
}
