const NO_BREAK_SPACE = '\u00a0';

/** "28 members · Ask to join", which wraps only between two facts. Falsy `facts` are skipped. */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts
    .flatMap((fact) => (fact ? fact.replaceAll(' ', NO_BREAK_SPACE) : []))
    .join(`${NO_BREAK_SPACE}· `);
}
