import { Linking } from 'react-native';
import { showErrorToast } from '../components/feedback/toastStore';

/** Opens a web, `tel:` or other URL in the app that handles it, or says that there is none. */
export async function openUrl(
  url: string,
  failureText = 'No app on this phone can open that.',
): Promise<void> {
  await Linking.openURL(url).catch(() => showErrorToast(failureText));
}
