/** A browser reports no font scale, but its `ch` unit follows the text size. */
export function getAmountWidth(digitCount: number): string {
  return `${digitCount}ch`;
}
