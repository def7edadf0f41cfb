const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** "north-east" for a bearing of about 45 degrees. */
export function formatCompassDirection(bearing: number): string {
  const { length } = COMPASS_DIRECTIONS;
  return COMPASS_DIRECTIONS[Math.round((bearing / 360) * length) % length] ?? '';
}
