import { groupPhoneDigits } from '@ghatline/domain/auth/phone';

/**
 * The phone field's value after its text has changed. Rewriting the text moves the caret to the
 * end, so an edit before the last character is kept as typed.
 */
export function applyPhoneEdit(previousText: string, text: string): string {
  const isEditAtEnd =
    text.at(-1) !== previousText.at(-1) ||
    text.startsWith(previousText) ||
    previousText.startsWith(text);
  return isEditAtEnd ? groupPhoneDigits(text) : text;
}
