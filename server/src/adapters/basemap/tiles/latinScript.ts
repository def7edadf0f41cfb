const LATIN_TEXT_PATTERN = /^[\p{Script=Latin}\p{Script=Common}]+$/u;

/** MapLibre 5 does not shape Indian scripts, so only Latin names become labels. */
export function isLatinText(text: string | undefined): text is string {
  return text !== undefined && LATIN_TEXT_PATTERN.test(text);
}
