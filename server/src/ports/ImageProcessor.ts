export interface ImageProcessor {
  /** Returns an upright WebP without metadata, or throws INVALID_IMAGE. */
  normalizePhoto(content: Uint8Array, maxSidePixels: number): Promise<Uint8Array>;
}
