/** A pair of a fill and a text colour with a contrast of at least 4.5 in both themes. */
export type Tone = 'green' | 'blue' | 'amber' | 'red' | 'neutral';

/** The names of the `--color-*` variables of global.css. */
export type ColorToken =
  | 'background'
  | 'surface'
  | 'border'
  | 'input'
  | 'input-border'
  | 'input-muted'
  | 'foreground'
  | 'muted'
  | 'primary'
  | 'on-primary'
  | 'danger'
  | 'danger-text'
  | 'warning'
  | 'instruction'
  | 'white'
  | 'ink'
  | 'scrim'
  | 'gold-light'
  | 'gold'
  | 'gold-text'
  | `${Tone}-${'fill' | 'text'}`
  | `identity-${number}`;

const IDENTITY_COLOR_COUNT = 8;

/** The colour of a rider's avatar, or of a club's emblem and cover. */
export function getIdentityColor(id: string): ColorToken {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `identity-${(checksum % IDENTITY_COLOR_COUNT) + 1}`;
}
