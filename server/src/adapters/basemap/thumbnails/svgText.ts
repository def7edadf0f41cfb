import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Pixel } from '@ghatline/domain/maps/projection';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

const HALO_WIDTH = 3;
const MAX_CACHED_GLYPH_RUN_COUNT = 1000;

const require = createRequire(import.meta.url);

interface TextStyle {
  font: Font;
  fontSize: number;
}

function readFont(fontPath: string): Font {
  return create(readFileSync(fontPath)) as Font;
}

export const MEDIUM_FONT = readFont(
  require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
);
export const SEMIBOLD_FONT = readFont(
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
);

const glyphRuns = new LRUCache<string, GlyphRun>({ max: MAX_CACHED_GLYPH_RUN_COUNT });

/** Cached, because shaping takes milliseconds and the same towns recur. */
function shapeText(text: string, font: Font): GlyphRun {
  const key = `${font.postscriptName}:${text}`;
  const glyphRun = glyphRuns.get(key) ?? font.layout(text);
  glyphRuns.set(key, glyphRun);
  return glyphRun;
}

/** `text` without the symbols that the font lacks, or nothing if it lacks a letter. */
export function getDrawableText(text: string, { font }: TextStyle): string {
  const characters = [...text.replace(/\s/g, ' ')];
  const hasGlyph = (character: string): boolean =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  const letters = characters.filter((character) => /\p{L}/u.test(character));
  return letters.every(hasGlyph) ? characters.filter(hasGlyph).join('') : '';
}

export function measureTextWidth(text: string, { font, fontSize }: TextStyle): number {
  return (shapeText(text, font).advanceWidth * fontSize) / font.unitsPerEm;
}

/** Draws glyph outlines, so that no system font is needed and no rider's text enters the SVG. */
export function drawText(
  text: string,
  center: Pixel,
  { font, fontSize, color, haloColor }: TextStyle & { color: string; haloColor: string },
): string {
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = shapeText(text, font);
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
