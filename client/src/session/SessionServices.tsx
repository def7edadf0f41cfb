import { useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useExpenseSync } from '../features/expenses/sync/useExpenseSync';
import { usePushNotifications } from '../features/notifications/push/usePushNotifications';
import { setCurrentUser } from './sessionStore';
import { useLiveRefresh } from './useLiveRefresh';
import { useOfflinePrefetch } from './useOfflinePrefetch';
import { useRealtimeConnection } from './useRealtimeConnection';

function useCurrentUserRefresh(): void {
  // The session store persists the rider, and an older copy in the query cache would replace it.
  const { data: user } = useApiQuery('getCurrentUser', {}, { meta: { isPersisted: false } });
  useEffect(() => {
    if (user) setCurrentUser(user);
  }, [user]);
}

/** The work that runs for as long as a rider is signed in, whichever screen is open. */
export function SessionServices({ token }: { token: string }): null {
  // First: the connection's effect can end the session, after which a query would fetch without a token.
  useCurrentUserRefresh();
  useRealtimeConnection(token);
  useLiveRefresh();
  usePushNotifications();
  useExpenseSync();
  useOfflinePrefetch();
  return null;
}
