import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const clubErrors = {} satisfies ErrorDefinitionMap;
