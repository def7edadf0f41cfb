import type { authEndpoints } from '@ghatline/domain/auth/endpoints';
import type { Feature } from '../common/Feature';
import { deleteExpiredCodesJob, requestSignInCode } from './requestSignInCode';
import { signOut } from './sessions';
import { verifySignInCode } from './verifySignInCode';

export const authFeature: Feature<typeof authEndpoints> = {
  useCases: { requestSignInCode, verifySignInCode, signOut },
  jobs: [deleteExpiredCodesJob],
  eventHandlers: {
    session_revoked: ({ sockets }, { userId, sessionId }) =>
      sockets.closeRevokedSockets(userId, sessionId),
    // A revocation or an alert may have been missed, so every socket authenticates again.
    bus_restored: ({ sockets }) => sockets.restartSockets(),
  },
};
