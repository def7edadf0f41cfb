import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const profileErrors = {
  INVALID_IMAGE: { status: 400, displayText: 'Choose a JPEG, PNG or WebP photo.' },
} satisfies ErrorDefinitionMap;
