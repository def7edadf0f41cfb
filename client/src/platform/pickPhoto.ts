import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { readFileBytes } from './readFileBytes';

export interface PickedPhoto {
  /** A local URL for a preview. */
  uri: string;
  bytes: Uint8Array;
}

/** Opens the system photo picker, which needs no permission. Returns null if it is cancelled. */
export async function pickPhoto({ isSquare = false } = {}): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
    quality: 0.8,
    // iOS converts HEIC, which the server does not read, to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const uri = assets?.[0]?.uri;
  return uri ? { uri, bytes: await readFileBytes(uri) } : null;
}
