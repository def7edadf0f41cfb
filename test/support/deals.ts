import { addMilliseconds, WEEK_MS } from '@ghatline/domain/common/time';
import { buildInsertion } from '@ghatline/server/adapters/postgres/fragments';
import sql from 'sql-template-tag';
import type { TestInstance } from './testInstance';

export function insertTestDeal({ db }: Pick<TestInstance, 'db'>, overrides = {}) {
  const deal = {
    partner: 'Test Tiffin Room',
    category: 'food',
    city: 'Bengaluru',
    text: '20% off breakfast',
    code: 'TIFFIN20',
    expiresAt: addMilliseconds(Date.now(), 4 * WEEK_MS),
    ...overrides,
  };
  return db.executeStatement(sql`INSERT INTO deals ${buildInsertion(deal)}`);
}
