import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const sosErrors = {} satisfies ErrorDefinitionMap;
