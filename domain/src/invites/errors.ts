import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const inviteErrors = {} satisfies ErrorDefinitionMap;
