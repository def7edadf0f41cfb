import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const expenseErrors = {
  SHARES_MISMATCH: { status: 400, displayText: 'Shares must equal total' },
  SETTLEMENT_CHANGED: { status: 409, displayText: 'This amount has just changed. Check it again.' },
} satisfies ErrorDefinitionMap;
