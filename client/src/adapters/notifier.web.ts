import type { PushMessage } from '@ghatline/domain/notifications/schemas';
import Bell from 'lucide-react-native/icons/bell';
import { showToast, useToastStore } from '../components/feedback/toastStore';
import type { Notifier } from '../ports/Notifier';

/**
 * Shows a toast, once the page is visible and no other toast is. Of several that wait, only the
 * most urgent and recent is shown: the inbox has them all.
 */
export function createNotifier(): Notifier {
  const tapListeners = new Set<(path: string) => void>();
  let pendingMessage: PushMessage | null = null;

  function showPendingMessage(): void {
    if (!pendingMessage || document.hidden || useToastStore.getState().toast) return;
    const { title, path, priority } = pendingMessage;
    pendingMessage = null;
    const isPathOpen = location.pathname.endsWith(path);
    // The SOS screen already has this title, and a toast would cover the rider's location.
    if (isPathOpen && priority === 'high') return;
    const onPress = (): void => tapListeners.forEach((listener) => listener(path));
    showToast(title, { icon: Bell, action: isPathOpen ? undefined : { label: 'Open', onPress } });
  }

  document.addEventListener('visibilitychange', showPendingMessage);
  useToastStore.subscribe(showPendingMessage);

  return {
    requestPermission: () => Promise.resolve(),
    showNotification(message) {
      if (pendingMessage?.priority !== 'high' || message.priority === 'high')
        pendingMessage = message;
      return Promise.resolve(showPendingMessage());
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
        pendingMessage = null;
      };
    },
  };
}
