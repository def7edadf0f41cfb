import { getIdentityColor, getInitials } from '@ghatline/domain/common/identity';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerUrl } from '../api/useServerUrl';
import { Text } from './Text';

export interface Identity {
  id: string;
  name: string | null;
  photoUrl?: string | null;
}

interface IdentityImageProps extends Identity {
  size: number;
  borderRadius: number;
}

/** The photo covers the initials, which therefore show while it loads and when it fails. */
export const IdentityImage = memo(function IdentityImage({
  id,
  name,
  photoUrl,
  size,
  borderRadius,
}: IdentityImageProps): ReactNode {
  const uri = useServerUrl(photoUrl);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius, backgroundColor: getIdentityColor(id) }}
    >
      <Text
        weight="semibold"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.36), lineHeight: size }}
      >
        {getInitials(name ?? '')}
      </Text>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
