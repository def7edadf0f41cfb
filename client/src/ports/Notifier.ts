import type { PushMessage } from '@ghatline/domain/notifications/schemas';

/** Raises notifications on this device. */
export interface Notifier {
  /** Prompts for as long as the system allows it, which is once or twice. */
  requestPermission(): Promise<void>;
  showNotification(message: PushMessage): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
