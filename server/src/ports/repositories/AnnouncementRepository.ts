import type { Announcement } from '@ghatline/domain/clubs/schemas';
import type { Page, PageInput } from '@ghatline/domain/common/paging';

interface NewAnnouncement extends Pick<Announcement, 'id' | 'authorId' | 'text'> {
  clubId: string;
  createdAt: Date;
}

export interface AnnouncementRepository {
  /** Returns false, and changes nothing, if an announcement with this id exists. */
  insertAnnouncement(announcement: NewAnnouncement): Promise<boolean>;
  findAnnouncement(clubId: string, announcementId: string): Promise<Announcement | null>;
  findPinnedAnnouncement(clubId: string): Promise<Announcement | null>;
  listAnnouncements(clubId: string, page: PageInput): Promise<Page<Announcement>>;
  /** Pinning one announcement unpins the club's other one. */
  setPinned(clubId: string, announcementId: string, pinned: boolean): Promise<void>;
  deleteAnnouncement(announcementId: string): Promise<void>;
}
