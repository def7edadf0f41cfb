import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type { RoadsideRequest } from '@ghatline/domain/roadside/schemas';

export interface RoadsideRepository {
  findHelpline(clubId: string): Promise<string | null>;
  /** Returns the stored request, unchanged, if one with this id exists. */
  insertRequest(request: Omit<RoadsideRequest, 'status'>): Promise<RoadsideRequest>;
  listRequests(clubId: string, userId: string, page: PageInput): Promise<Page<RoadsideRequest>>;
}
