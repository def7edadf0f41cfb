import { Image } from 'expo-image';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerUrl } from '../../../api/useServerUrl';
import { ClubCover } from '../../../components/art/ClubCover';
import { Icon } from '../../../components/Icon';

interface BikePictureProps {
  bikeId: string;
  photoUrl: string | null | undefined;
  hasSun?: boolean;
}

/** Fills its parent. The photo covers a drawing, which therefore shows while it loads. */
export function BikePicture({ bikeId, photoUrl, hasSun }: BikePictureProps): ReactNode {
  const uri = useServerUrl(photoUrl);
  return (
    <View aria-hidden className="absolute inset-0">
      <ClubCover clubId={bikeId} hasSun={hasSun} />
      <View className="absolute bottom-0 left-4">
        <Icon icon={Motorbike} size={64} color="white" />
      </View>
      {uri !== undefined && (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
