const NO_BREAK_SPACE = '\u00a0';
/** A longer fact may not fit one line, and would then be broken inside a word. */
const MAX_UNBROKEN_LENGTH = 22;

function preventWrapping(fact: string): string {
  return fact.length > MAX_UNBROKEN_LENGTH ? fact : fact.replaceAll(' ', NO_BREAK_SPACE);
}

/** "28 members · Ask to join", which does not wrap inside a short fact. Falsy `facts` are skipped. */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? preventWrapping(fact) : [])).join(`${NO_BREAK_SPACE}· `);
}
