import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { Padding, Size } from '@ghatline/domain/maps/projection';

/** The sizes of small overlays, measured from the corners of the area inside a map's padding. */
export interface CoveredCorners {
  topRight?: Size;
  bottomRight?: Size;
}

const ATTRIBUTION_SIZE = { width: 170, height: 22 };

/** The covered corners of an area of `size`. The attribution always covers the bottom left. */
export function listCornerBoxes(size: Size, { topRight, bottomRight }: CoveredCorners = {}): Box[] {
  const corners = [
    { overlay: ATTRIBUTION_SIZE, isRight: false, isBottom: true },
    { overlay: topRight, isRight: true, isBottom: false },
    { overlay: bottomRight, isRight: true, isBottom: true },
  ];
  return corners.flatMap(({ overlay, isRight, isBottom }) => {
    if (!overlay) return [];
    const x = isRight ? size.width - overlay.width / 2 : overlay.width / 2;
    const y = isBottom ? size.height - overlay.height / 2 : overlay.height / 2;
    return [{ x, y, ...overlay }];
  });
}

/** The strips around an area of `size`: its padding, and one pixel beyond the map's edge. */
export function listEdgeBoxes({ width, height }: Size, padding: Padding): Box[] {
  const { top, right, bottom, left } = padding;
  return [
    { x: width / 2, y: -top / 2, width, height: top + 2 },
    { x: width / 2, y: height + bottom / 2, width, height: bottom + 2 },
    { x: -left / 2, y: height / 2, width: left + 2, height },
    { x: width + right / 2, y: height / 2, width: right + 2, height },
  ];
}
