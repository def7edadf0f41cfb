import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const trackingErrors = {} satisfies ErrorDefinitionMap;
