import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { Deal, DealCategory } from '@ghatline/domain/deals/schemas';

interface DealFilter {
  /** Spelt exactly as in the rows. */
  cities: string[];
  category?: DealCategory;
  now: Date;
}

export interface DealRepository {
  /** Every spelling of a city that has an unexpired deal. */
  listCities(now: Date): Promise<string[]>;
  listUnexpiredDeals(filter: DealFilter, page: PageInput): Promise<Page<Deal>>;
}
