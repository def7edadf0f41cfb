function normalizeText(text: string): string {
  const letters = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return letters || text.trim();
}

/** Ignores case, spacing, punctuation and emoji, which a phone's keyboard changes by itself. */
export function matchesConfirmation(typedText: string, expectedText: string): boolean {
  return normalizeText(typedText) === normalizeText(expectedText);
}
