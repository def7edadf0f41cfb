import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Pixel } from '@ghatline/domain/maps/projection';
import { create, type Font } from 'fontkit';

const HALO_WIDTH = 3;

export interface TextStyle {
  font: Font;
  fontSize: number;
}

function readInterFont(weightName: string): Font {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`,
  );
  return create(readFileSync(fontPath)) as Font;
}

export const MEDIUM_FONT = readInterFont('500Medium');
export const SEMIBOLD_FONT = readInterFont('600SemiBold');

/** `text` without the symbols that the font lacks, or nothing if it lacks a letter. */
export function getDrawableText(text: string, { font }: TextStyle): string {
  const characters = [...text.replace(/\s/g, ' ')];
  const hasGlyph = (character: string): boolean =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  const letters = characters.filter((character) => /\p{L}/u.test(character));
  return letters.every(hasGlyph) ? characters.filter(hasGlyph).join('') : '';
}

export function measureTextWidth(text: string, { font, fontSize }: TextStyle): number {
  return (font.layout(text).advanceWidth * fontSize) / font.unitsPerEm;
}

/** Draws glyph outlines, so that no system font is needed and no rider's text enters the SVG. */
export function drawText(
  text: string,
  center: Pixel,
  { font, fontSize, color, haloColor }: TextStyle & { color: string; haloColor: string },
): string {
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const baseline = center.y + (font.capHeight * scale) / 2;
  let x = center.x - (advanceWidth * scale) / 2;
  let path = '';
  for (const [index, glyph] of glyphs.entries()) {
    path += glyph.path.transform(scale, 0, 0, -scale, x, baseline).toSVG();
    x += (positions[index]?.xAdvance ?? 0) * scale;
  }
  return `<path d="${path}" stroke="${haloColor}" stroke-width="${HALO_WIDTH}"/>
    <path d="${path}" fill="${color}"/>`;
}
