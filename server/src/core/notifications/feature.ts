import type { notificationEndpoints } from '@ghatline/domain/notifications/endpoints';
import type { Feature } from '../common/Feature';
import { broadcastInboxChange, listNotifications, markNotificationsRead } from './inbox';
import { sendPushJob } from './notifyUsers';
import { deleteExpiredPushesJob } from './pushRelay';

export const notificationFeature: Feature<typeof notificationEndpoints> = {
  useCases: { listNotifications, markNotificationsRead },
  jobs: [sendPushJob, deleteExpiredPushesJob],
  eventHandlers: {
    notifications_created: broadcastInboxChange,
    push_created: ({ pushRelay }, { pushId }) => pushRelay.deliverPush(pushId),
  },
};
