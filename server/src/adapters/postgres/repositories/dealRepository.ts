import type { Deal } from '@ghatline/domain/deals/schemas';
import sql, { empty, join } from 'sql-template-tag';
import type { DealRepository } from '../../../ports/repositories/DealRepository';
import { includeIf } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

export function createDealRepository(db: QueryRunner): DealRepository {
  return {
    listCities(now) {
      return db.queryValues(sql`SELECT DISTINCT city FROM deals WHERE expires_at > ${now}`);
    },

    listUnexpiredDeals({ cities, category, now }, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (row: Deal) => [row.expiresAt, row.id],
        buildStatement: (lastKey) => sql`
          SELECT id, partner, category, city, text, code, expires_at FROM deals
          WHERE city = ANY(${cities}) AND expires_at > ${now}
            ${includeIf(category, sql`AND category = ${category}`)}
            ${lastKey ? sql`AND (expires_at, id) > (${join(lastKey)})` : empty}
          ORDER BY expires_at, id`,
      });
    },
  };
}
