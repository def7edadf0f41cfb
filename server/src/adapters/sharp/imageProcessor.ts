import { ApiError } from '@ghatline/domain/contract/errors';
import sharp from 'sharp';
import type { ImageProcessor } from '../../ports/ImageProcessor';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** Above the 108-megapixel cameras of current phones. */
const MAX_INPUT_PIXELS = 120_000_000;

export const sharpImageProcessor: ImageProcessor = {
  async normalizePhoto(content, maxSidePixels) {
    try {
      // Some phone cameras write JPEGs that decode with a warning, which is sharp's default limit.
      const image = sharp(content, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS });
      const { format } = await image.metadata();
      if (!PHOTO_FORMATS.includes(format)) throw new Error(`format ${format} is not a photo`);
      return await image
        .autoOrient()
        .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
        .webp()
        .toBuffer();
    } catch (cause) {
      throw new ApiError(
        'INVALID_IMAGE',
        `file is not a JPEG, PNG, WebP, GIF or AVIF image of at most ${MAX_INPUT_PIXELS} pixels`,
        { cause },
      );
    }
  },

  convertSvgToPng: (svg) => sharp(Buffer.from(svg)).png().toBuffer(),
};
