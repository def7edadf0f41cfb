function normalizeName(name: string): string {
  const letters = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return letters || name.trim();
}

/** Ignores case, spacing, punctuation and emoji, which a phone's keyboard changes by itself. */
export function isNameConfirmed(typedName: string, clubName: string): boolean {
  return normalizeName(typedName) === normalizeName(clubName);
}
