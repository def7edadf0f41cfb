import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const documentErrors = {} satisfies ErrorDefinitionMap;
