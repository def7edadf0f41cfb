import { THUMBNAIL_DIMENSIONS, type ThumbnailSize } from '@ghatline/domain/maps/baseMapEndpoints';
import { Image } from 'expo-image';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerUrl } from '../../../api/useServerUrl';
import { Icon } from '../../../components/Icon';
import { joinClassNames } from '../../../theme/classNames';
import { useMapTheme } from '../hooks/useMapTheme';
import { getVariantUrl } from '../thumbnailVariants';

interface RouteThumbnailProps {
  /** A ride's `thumbnailUrl`. */
  url: string;
  size: ThumbnailSize;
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
