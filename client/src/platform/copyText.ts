import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from '../components/feedback/toastStore';

/** Copies `text` to the clipboard and reports the outcome in a toast. */
export async function copyText(text: string, successText = 'Copied'): Promise<void> {
  if (await setStringAsync(text)) showToast(successText);
  else showErrorToast('Couldn’t copy. Select the text and copy it yourself.');
}
