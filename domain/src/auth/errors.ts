import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const authErrors = {
  INVALID_CODE: { status: 400, displayText: 'That code isn’t right. Check it and try again.' },
  CODE_EXPIRED: { status: 400, displayText: 'That code no longer works. Ask for a new one.' },
  TOO_MANY_ATTEMPTS: { status: 429, displayText: 'Too many wrong codes.' },
  SMS_UNAVAILABLE: { status: 503, displayText: 'We couldn’t send the SMS. Try again shortly.' },
} satisfies ErrorDefinitionMap;
