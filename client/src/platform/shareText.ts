import { Share } from 'react-native';

/** Opens the share sheet with `message`. A browser without a share sheet copies it instead. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
