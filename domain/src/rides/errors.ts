import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const rideErrors = {} satisfies ErrorDefinitionMap;
