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
  | 'teal'
  | 'indigo'
  | 'sky'
  | 'orange'
  | `${Tone}-${'fill' | 'text'}`;
