export function toCamelCase(snakeCaseName: string): string {
  return snakeCaseName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}
