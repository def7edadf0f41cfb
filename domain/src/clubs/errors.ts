import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const clubErrors = {
  BANNED: { status: 403, displayText: 'An admin has banned you from this club and its rides.' },
  LAST_ADMIN: {
    status: 409,
    displayText: 'A club needs at least one admin. Make someone else an admin first.',
  },
  NOT_A_MEMBER: { status: 409, displayText: 'That rider is not a member of this club.' },
  REQUEST_ALREADY_DECIDED: {
    status: 409,
    displayText: 'That request was already decided or withdrawn.',
  },
} satisfies ErrorDefinitionMap;
