const NO_BREAK_SPACE = '\u00a0';
/** A longer phrase may not fit one line, and would then be broken inside a word. */
const MAX_UNBROKEN_LENGTH = 16;

function preventWrapping(fact: string): string {
  return fact
    .split(', ')
    .map((phrase) =>
      phrase.length > MAX_UNBROKEN_LENGTH ? phrase : phrase.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(', ');
}

/** "28 members · Ask to join", which never wraps inside a short phrase. Falsy `facts` are skipped. */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? preventWrapping(fact) : [])).join(`${NO_BREAK_SPACE}· `);
}
