export interface ImageProcessor {
  /** Returns an upright WebP without metadata, or throws INVALID_IMAGE. */
  normalizePhoto(content: Uint8Array, maxSidePixels: number): Promise<Uint8Array>;
  /** `svg` is markup of our own, never a rider's upload. */
  convertSvgToPng(svg: string): Promise<Uint8Array>;
}
