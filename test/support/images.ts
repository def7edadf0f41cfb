import sharp from 'sharp';

const COLOR_TOLERANCE = 12;

/** The fraction of an image's pixels that are close to the `#rrggbb` colour. */
export async function measureColorShare(image: Buffer, color: string) {
  const expectedChannels = Buffer.from(color.slice(1), 'hex');
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const isMatch = expectedChannels.every(
      (value, index) => Math.abs(pixels[offset + index] - value) <= COLOR_TOLERANCE,
    );
    if (isMatch) matchCount++;
  }
  return matchCount / (pixels.length / 3);
}

/** A small PNG of one colour. */
export function createTestPhoto(background = 'teal') {
  return sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();
}
