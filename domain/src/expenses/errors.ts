import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const expenseErrors = {} satisfies ErrorDefinitionMap;
