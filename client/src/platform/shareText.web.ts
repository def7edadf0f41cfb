import { copyText } from './copyText';

export async function shareText(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) await copyText(message, 'Copied. Paste it into a chat.');
  }
}
