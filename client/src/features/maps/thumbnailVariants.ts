import { THUMBNAIL_DIMENSIONS } from '@ghatline/domain/maps/baseMapEndpoints';
import type { MapTheme } from '@ghatline/domain/maps/mapColors';
import { Image } from 'expo-image';

export function getVariantUrl(url: string, theme: MapTheme, size: string): string {
  return `${url}?theme=${theme}&size=${size}`;
}

/** Caches both themes, since a phone that follows the sun changes theme out of coverage too. */
export async function prefetchThumbnails(urls: string[]): Promise<void> {
  const variantUrls = urls.flatMap((url) =>
    Object.keys(THUMBNAIL_DIMENSIONS).flatMap((size) => [
      getVariantUrl(url, 'dark', size),
      getVariantUrl(url, 'light', size),
    ]),
  );
  // Parallel downloads would occupy every connection to the server and stall the open screen.
  for (const variantUrl of variantUrls) await Image.prefetch(variantUrl, 'disk');
}
