import { usePorts } from '../../../ports/Ports';
import { endSession, useSessionStore } from '../../../session/sessionStore';
import { discardAllWrites } from '../../expenses/sync/writeQueueStore';

/** Signs out at once, with or without a network. */
export function useSignOut(): () => void {
  const { tokenRevoker } = usePorts();
  return () => {
    const { token } = useSessionStore.getState();
    discardAllWrites();
    endSession();
    // Last, because in a browser `endSession` clears the storage in which the revoker keeps it.
    if (token) void tokenRevoker.revokeToken(token);
  };
}
