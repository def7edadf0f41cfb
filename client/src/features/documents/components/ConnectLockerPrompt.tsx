import { PHONE_RETURN_URL } from '@ghatline/domain/documents/schemas';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useApiAction } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { openAuthSession } from '../../../platform/openAuthSession';
import { DocumentsIllustration } from './DocumentsIllustration';

const CONNECT_CONTENT = {
  illustration: <DocumentsIllustration />,
  title: 'Your papers, on every ride',
  message:
    'Connect DigiLocker to open them here whenever you have a signal. Ghatline keeps no copy.',
};

const RECONNECT_CONTENT = {
  icon: ShieldAlert,
  tone: 'amber',
  title: 'Locker connection expired',
  message: 'DigiLocker needs your permission again. Your documents are safe there.',
} as const;

export function ConnectLockerPrompt({ isExpired = false }: { isExpired?: boolean }): ReactNode {
  const connection = useApiAction(async (_input: void, apiClient) => {
    const returnTo = Platform.OS === 'web' ? 'browser' : 'phone';
    const { authorizationUrl } = await apiClient.startLockerConnection({ returnTo });
    await openAuthSession(authorizationUrl, PHONE_RETURN_URL);
  });
  return (
    <EmptyState
      tone={isExpired ? 'amber' : 'green'}
      {...(isExpired ? RECONNECT_CONTENT : CONNECT_CONTENT)}
    >
      <Button
        label={isExpired ? 'Reconnect' : 'Connect locker'}
        isLoading={connection.isPending}
        onPress={connection.mutate}
      />
    </EmptyState>
  );
}
