import type { Pixel, Size } from './projection';

/** A rectangle whose `x` and `y` are its centre. */
export type Box = Pixel & Size;

export interface LabelSurroundings {
  /** Boxes that a label must not overlap. */
  obstacles: readonly Box[];
  /** Points along the route. A label covers as few as it can. */
  linePixels: readonly Pixel[];
  /** The area that a label must stay in, or null on a map that the rider has moved. */
  frame: Size | null;
}

const FRAME_INSET = 4;
const LINE_SAMPLE_SPACING = 4;
const MAX_LINE_SAMPLE_COUNT = 2000;
const LINE_SAMPLE_SIZE = { width: 6, height: 6 };

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Evenly spaced points along a line, however dense or sparse its vertices are. */
export function sampleLine(vertices: readonly Pixel[]): Pixel[] {
  const segments = vertices.map((to, index) => {
    const from = vertices[index - 1] ?? to;
    return { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) };
  });
  const totalLength = segments.reduce((sum, { length }) => sum + length, 0);
  const spacing = Math.max(LINE_SAMPLE_SPACING, totalLength / MAX_LINE_SAMPLE_COUNT);
  const samples: Pixel[] = [];
  let offset = 0;
  for (const { from, to, length } of segments) {
    for (; offset < length; offset += spacing) {
      const ratio = offset / length;
      samples.push({ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio });
    }
    offset -= length;
  }
  return samples;
}

export function countCoveredPixels(box: Box, linePixels: readonly Pixel[]): number {
  return linePixels.filter((pixel) => doBoxesOverlap(box, { ...pixel, ...LINE_SAMPLE_SIZE }))
    .length;
}

function moveIntoFrame(box: Box, frame: Size): Box {
  const insetX = box.width / 2 + FRAME_INSET;
  const insetY = box.height / 2 + FRAME_INSET;
  return {
    ...box,
    x: Math.max(insetX, Math.min(frame.width - insetX, box.x)),
    y: Math.max(insetY, Math.min(frame.height - insetY, box.y)),
  };
}

/** The best box of `size` that adjoins `symbol`, or null when every side is taken. */
export function placeLabel(
  symbol: Box,
  size: Size,
  { obstacles, linePixels, frame }: LabelSurroundings,
): Box | null {
  const offsetX = (symbol.width + size.width) / 2 + 4;
  const offsetY = (symbol.height + size.height) / 2 + 1;
  const shiftX = size.width / 3;
  const offsets = [
    { x: 0, y: -offsetY },
    { x: 0, y: offsetY },
    { x: offsetX, y: 0 },
    { x: -offsetX, y: 0 },
    ...[-offsetY, offsetY].flatMap((y) => [shiftX, -shiftX].map((x) => ({ x, y }))),
  ];
  const candidates = offsets
    .map(({ x, y }) => ({ x: symbol.x + x, y: symbol.y + y, ...size }))
    .map((box) => (frame ? moveIntoFrame(box, frame) : box))
    .filter((box) => ![symbol, ...obstacles].some((obstacle) => doBoxesOverlap(box, obstacle)))
    .map((box) => ({ box, cost: countCoveredPixels(box, linePixels) }));
  return candidates.sort((first, second) => first.cost - second.cost)[0]?.box ?? null;
}
