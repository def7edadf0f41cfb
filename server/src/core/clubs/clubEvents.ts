import type { ServerMessage } from '@ghatline/domain/contract/socketMessages';
import type { Feature } from '../common/Feature';

function buildChangedMessage(clubId: string): ServerMessage {
  return { type: 'changed', resource: 'club', id: clubId };
}

/** Each tells the riders who can see a change to fetch the club again. */
export const clubEventHandlers: Feature['eventHandlers'] = {
  membership_changed({ sockets }, { clubId, userId }) {
    sockets.sendToUsers([userId], buildChangedMessage(clubId));
  },

  async club_changed({ database, sockets }, { clubId }) {
    if (!sockets.hasSockets()) return;
    const userIds = await database.memberships.listActiveMemberIds(clubId);
    sockets.sendToUsers(userIds, buildChangedMessage(clubId));
  },

  async club_requests_changed({ database, sockets }, { clubId }) {
    if (!sockets.hasSockets()) return;
    const adminIds = await database.memberships.listActiveMemberIds(clubId, { role: 'admin' });
    sockets.sendToUsers(adminIds, buildChangedMessage(clubId));
  },

  async club_deleted({ database, sockets }, { clubId, batchId }) {
    const batch = await database.notifications.findBatch(batchId);
    sockets.sendToUsers(batch?.userIds ?? [], buildChangedMessage(clubId));
  },
};
