import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const roadsideErrors = {
  ROADSIDE_NOT_ELIGIBLE: {
    status: 403,
    displayText: 'Roadside assistance is for members of eligible clubs. On a highway, call 1033.',
  },
} satisfies ErrorDefinitionMap;
