import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const trackingErrors = {
  SHARING_OFF: { status: 403, displayText: 'You aren’t sharing your location on this ride.' },
  LOCATION_SHARING_DISABLED: {
    status: 409,
    displayText: 'Turn on location sharing in Privacy first.',
  },
  IMPLAUSIBLE_DISTANCE: {
    status: 409,
    displayText: 'That distance is more than anyone could ride in that time.',
  },
} satisfies ErrorDefinitionMap;
