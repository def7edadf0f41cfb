import type { notificationEndpoints } from '@ghatline/domain/notifications/endpoints';
import type { Feature } from '../common/Feature';
import { broadcastInboxChange, listNotifications, markNotificationsRead } from './inbox';
import { sendPushJob, sendUrgentPushJob } from './notifyUsers';

export const notificationFeature: Feature<typeof notificationEndpoints> = {
  useCases: { listNotifications, markNotificationsRead },
  jobs: [sendPushJob, sendUrgentPushJob],
  eventHandlers: { notifications_created: broadcastInboxChange },
};
