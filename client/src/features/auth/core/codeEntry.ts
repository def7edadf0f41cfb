import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@ghatline/domain/auth/signInCode';

/**
 * The code after the field's text has changed. A pasted or autofilled code replaces typed digits,
 * and typing after a complete code, which the server has refused, starts a new one.
 */
export function applyCodeEdit(previousCode: string, text: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const appendedCode = extractSignInCode(appendedText);
  const isNewCode =
    appendedCode.length === SIGN_IN_CODE_LENGTH ||
    (appendedCode !== '' && previousCode.length === SIGN_IN_CODE_LENGTH);
  return (isNewCode ? appendedCode : extractSignInCode(text)).slice(0, SIGN_IN_CODE_LENGTH);
}
