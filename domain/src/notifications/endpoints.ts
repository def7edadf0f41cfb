import { z } from 'zod';
import { createPageSchema, MAX_PAGE_SIZE, pageInputSchema } from '../common/paging';
import { idSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { notificationSchema } from './schemas';

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'List the inbox, newest first.',
    input: pageInputSchema,
    output: createPageSchema(notificationSchema).extend({ unreadCount: z.number() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark the given notifications as read, or all of them without `notificationIds`.',
    input: z.object({ notificationIds: z.array(idSchema).max(MAX_PAGE_SIZE).optional() }),
    output: z.object({ unreadCount: z.number() }),
  },
} satisfies EndpointMap;
