import type { PushMessage } from '@ghatline/domain/notifications/schemas';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../ports/Notifier';

type Priority = PushMessage['priority'];

/** A channel's id is its priority. */
const ANDROID_CHANNELS: Record<Priority, Notifications.NotificationChannelInput> = {
  normal: { name: 'Rides and clubs', importance: Notifications.AndroidImportance.DEFAULT },
  high: {
    name: 'SOS alerts',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  },
};

/** Creates the channel if it is missing, and returns the trigger that shows a notification at once. */
async function prepareChannel(priority: Priority): Promise<Notifications.NotificationTriggerInput> {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(priority, ANDROID_CHANNELS[priority]);
  return { channelId: priority };
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android shows its prompt only to an app that has a channel.
      await prepareChannel('high');
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    async showNotification({ title, body, priority, path }) {
      const interruptionLevel = priority === 'high' ? 'timeSensitive' : 'active';
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { path }, sound: true, interruptionLevel },
        trigger: await prepareChannel(priority),
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
