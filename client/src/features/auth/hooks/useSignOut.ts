import { usePorts } from '../../../ports/Ports';
import { endSession } from '../../../session/sessionStore';
import { discardAllWrites } from '../../expenses/sync/writeQueueStore';

/** Signs out at once. Without a network the token is not revoked, but no copy of it remains. */
export function useSignOut(): () => void {
  const { apiClient } = usePorts();
  return () => {
    apiClient.signOut({}).catch(() => undefined);
    discardAllWrites();
    endSession();
  };
}
