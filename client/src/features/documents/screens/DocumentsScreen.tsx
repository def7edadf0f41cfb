import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { ConnectLockerButton } from '../components/ConnectLockerButton';
import { DocumentList } from '../components/DocumentList';
import { DocumentsIllustration } from '../components/DocumentsIllustration';
import { DocumentsSkeleton } from '../components/DocumentsSkeleton';
import { LockerMenu } from '../components/LockerMenu';
import { useLockerCallback } from '../hooks/useLockerCallback';

const CONTENT_BY_STATUS = {
  connected: <DocumentList />,
  disconnected: (
    <View className="grow justify-center pb-6">
      <EmptyState
        illustration={<DocumentsIllustration />}
        title="Your papers, on every ride"
        message="Connect DigiLocker to open them here whenever you have a signal. Ghatline keeps no copy."
      />
    </View>
  ),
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
      footer={
        query.data?.status === 'disconnected' &&
        !isConnecting && <ConnectLockerButton label="Connect locker" />
      }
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
