import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const sosErrors = {
  DUPLICATE_CONTACT: { status: 409, displayText: 'That number is already one of your contacts.' },
  SOS_ENDED: { status: 409, displayText: 'This SOS is over.' },
  SOS_COOLDOWN: { status: 429, displayText: 'You sent an SOS less than a minute ago.' },
} satisfies ErrorDefinitionMap;
