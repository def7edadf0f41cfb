import type { expenseEndpoints } from '@ghatline/domain/expenses/endpoints';
import type { Feature } from '../common/Feature';

export const expenseFeature: Feature<typeof expenseEndpoints> = {
  useCases: {},
};
