import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const roadsideErrors = {} satisfies ErrorDefinitionMap;
