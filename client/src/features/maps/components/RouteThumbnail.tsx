import { THUMBNAIL_DIMENSIONS, type ThumbnailSize } from '@ghatline/domain/maps/baseMapEndpoints';
import type { MapTheme } from '@ghatline/domain/maps/mapColors';
import { Image } from 'expo-image';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerUrl } from '../../../api/useServerUrl';
import { Icon } from '../../../components/Icon';
import { joinClassNames } from '../../../theme/classNames';
import { useMapTheme } from '../hooks/useMapTheme';

interface RouteThumbnailProps {
  /** A ride's `thumbnailUrl`. */
  url: string;
  size: ThumbnailSize;
}

function getVariantUrl(url: string, theme: MapTheme, size: string): string {
  return `${url}?theme=${theme}&size=${size}`;
}

/** Caches both themes, since a phone that follows the sun changes theme out of coverage too. */
export function prefetchThumbnails(url: string): Promise<boolean> {
  const urls = Object.keys(THUMBNAIL_DIMENSIONS).flatMap((size) => [
    getVariantUrl(url, 'dark', size),
    getVariantUrl(url, 'light', size),
  ]);
  return Image.prefetch(urls, 'disk');
}

/** The server's picture of a route, over an icon that shows while the picture is missing. */
export function RouteThumbnail({ url, size }: RouteThumbnailProps): ReactNode {
  const { theme, colors } = useMapTheme();
  const uri = useServerUrl(getVariantUrl(url, theme, size));
  const { width, height } = THUMBNAIL_DIMENSIONS[size];
  const isWide = size === 'wide';

  return (
    <View
      className={joinClassNames(
        'items-center justify-center overflow-hidden',
        isWide ? 'w-full' : 'rounded-xl border border-border',
      )}
      style={{
        backgroundColor: colors.land,
        ...(isWide ? { aspectRatio: width / height } : { width, height }),
      }}
    >
      <Icon icon={Route} size={24} color="input-border" />
      <Image
        testID="route-thumbnail"
        source={{ uri }}
        recyclingKey={uri}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
