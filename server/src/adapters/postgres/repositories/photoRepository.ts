import sql from 'sql-template-tag';
import type { PhotoRepository } from '../../../ports/repositories/PhotoRepository';
import type { QueryRunner } from '../queryRunner';

export function createPhotoRepository(db: QueryRunner): PhotoRepository {
  return {
    async replacePhoto(previousPhotoId, content) {
      await db.submitStatement(sql`DELETE FROM photos WHERE id = ${previousPhotoId}`);
      if (content === null) return null;
      const photo = await db.queryRow<{ id: string }>(sql`
        INSERT INTO photos (webp_content) VALUES (${content}) RETURNING id`);
      return photo.id;
    },

    async findPhotoContent(photoId) {
      const [content] = await db.queryValues<Uint8Array>(sql`
        SELECT webp_content FROM photos WHERE id = ${photoId}`);
      return content ?? null;
    },
  };
}
