import type { Announcement } from '@ghatline/domain/clubs/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { AnnouncementRepository } from '../../../ports/repositories/AnnouncementRepository';
import { buildInsertion } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

function selectAnnouncements(clubId: string): Sql {
  return sql`
    SELECT posts.id, text, pinned, posts.created_at, author_id, users.name AS author_name,
      users.photo_url AS author_photo_url
    FROM announcements AS posts JOIN users ON users.id = author_id
    WHERE club_id = ${clubId}`;
}

export function createAnnouncementRepository(db: QueryRunner): AnnouncementRepository {
  return {
    async insertAnnouncement(announcement) {
      const rowCount = await db.executeStatement(sql`
        INSERT INTO announcements ${buildInsertion(announcement)} ON CONFLICT (id) DO NOTHING`);
      return rowCount > 0;
    },

    findAnnouncement(clubId, announcementId) {
      return db.queryOptionalRow(sql`
        ${selectAnnouncements(clubId)} AND posts.id = ${announcementId}`);
    },

    findPinnedAnnouncement(clubId) {
      return db.queryOptionalRow(sql`${selectAnnouncements(clubId)} AND pinned`);
    },

    listAnnouncements(clubId, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (row: Announcement) => [row.createdAt, row.id],
        buildStatement: (lastKey) => sql`
          ${selectAnnouncements(clubId)}
            ${lastKey ? sql`AND (posts.created_at, posts.id) < (${join(lastKey)})` : empty}
          ORDER BY posts.created_at DESC, posts.id DESC`,
      });
    },

    async setPinned(clubId, announcementId, pinned) {
      // Two statements, because the unique index is checked after each row.
      if (pinned) {
        await db.submitStatement(sql`
          UPDATE announcements SET pinned = false WHERE club_id = ${clubId} AND pinned`);
      }
      await db.submitStatement(sql`
        UPDATE announcements SET pinned = ${pinned} WHERE id = ${announcementId}`);
    },

    async deleteAnnouncement(announcementId) {
      await db.submitStatement(sql`DELETE FROM announcements WHERE id = ${announcementId}`);
    },
  };
}
