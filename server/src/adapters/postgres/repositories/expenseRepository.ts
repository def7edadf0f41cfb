import type { ExpenseRepository } from '../../../ports/repositories/ExpenseRepository';
import type { QueryRunner } from '../queryRunner';

export function createExpenseRepository(db: QueryRunner): ExpenseRepository {
  return {};
}
