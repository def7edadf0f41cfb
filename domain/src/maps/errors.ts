import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const mapErrors = {} satisfies ErrorDefinitionMap;
