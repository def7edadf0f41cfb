export interface PhotoRepository {
  /** Deletes the previous photo and stores `content`. Returns the new id, or null without content. */
  replacePhoto(previousPhotoId: string | null, content: Uint8Array | null): Promise<string | null>;
  findPhotoContent(photoId: string): Promise<Uint8Array | null>;
}
