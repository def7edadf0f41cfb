import { normalizeDigits } from '../common/digits';

/** The groups of each pattern are the parts of the number as a plate shows them. */
const REGISTRATION_PATTERNS = [
  // KA 01 AB 1234
  /^([A-Z]{2})(\d{1,2})([A-Z]{1,3})(\d{1,4})$/,
  // Without series letters, only a space or the full length tells where the district code ends.
  /^([A-Z]{2}) ?(\d{1,2}) (\d{1,4})$/,
  /^([A-Z]{2})(\d{2})(\d{4})$/,
  // Bharat series: 22 BH 1234 AA
  /^(\d{2})(BH)(\d{4})([A-Z]{1,2})$/,
  // Vintage series: KA VA AB 1234
  /^([A-Z]{2})(VA)([A-Z]{2})(\d{4})$/,
  // Issued before 1989: MYS 1234
  /^([A-Z]{3})(\d{1,4})$/,
];

/** Returns the number in upper case with one space between its parts, or null if it is invalid. */
export function parseRegistrationNumber(text: string): string | null {
  const spacedText = normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}./·]+/gu, ' ')
    .trim();
  for (const candidate of [spacedText.replaceAll(' ', ''), spacedText]) {
    const match = REGISTRATION_PATTERNS.map((pattern) => pattern.exec(candidate)).find(Boolean);
    if (match) return match.slice(1).join(' ');
  }
  return null;
}
