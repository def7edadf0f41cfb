import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { ConnectLockerPrompt } from '../components/ConnectLockerPrompt';
import { DocumentList } from '../components/DocumentList';
import { DocumentsSkeleton } from '../components/DocumentsSkeleton';
import { LockerMenu } from '../components/LockerMenu';
import { useLockerCallback } from '../hooks/useLockerCallback';

const CONTENT_BY_STATUS = {
  connected: <DocumentList />,
  disconnected: <ConnectLockerPrompt />,
  unavailable: (
    <EmptyState
      icon={ShieldOff}
      tone="neutral"
      title="The locker is unavailable"
      message="Ghatline isn’t linked to DigiLocker here. Use the DigiLocker app to show your documents."
    />
  ),
};

export function DocumentsScreen(): ReactNode {
  const query = useApiQuery('getLockerConnection', {});
  const isConnecting = useLockerCallback();
  return (
    <Screen
      title="Documents"
      fallbackHref="/profile"
      actions={query.data?.status === 'connected' && <LockerMenu />}
    >
      {isConnecting ? (
        <DocumentsSkeleton />
      ) : (
        <QueryView query={query} skeleton={<DocumentsSkeleton />}>
          {({ status }) => CONTENT_BY_STATUS[status]}
        </QueryView>
      )}
    </Screen>
  );
}
