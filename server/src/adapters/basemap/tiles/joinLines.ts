type Line = [x: number, y: number][];

/**
 * Joins each line to one that starts where it ends. OSM splits a road at every bridge and change
 * of tags, into pieces that are often too short to carry its name.
 */
export function joinLines(lines: Line[]): Line[] {
  if (lines.length === 1) return lines;
  const linesByStart = new Map(lines.map((line) => [String(line[0]), line]));
  const remainingLines = new Set(lines);
  for (const line of remainingLines) {
    let nextLine = linesByStart.get(String(line.at(-1)));
    while (nextLine && nextLine !== line && remainingLines.delete(nextLine)) {
      line.push(...nextLine.slice(1));
      nextLine = linesByStart.get(String(line.at(-1)));
    }
  }
  return [...remainingLines];
}
