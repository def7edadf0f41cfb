import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const inviteErrors = {
  INVITE_NOT_FOUND: {
    status: 404,
    displayText: 'That code doesn’t work. Check it, or ask for a new one.',
  },
  CLUB_RIDE_INVITE: {
    status: 403,
    displayText: 'This ride is for club members. Join the club first.',
  },
} satisfies ErrorDefinitionMap;
