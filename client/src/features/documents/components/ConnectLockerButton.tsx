import { PHONE_RETURN_URL } from '@ghatline/domain/documents/schemas';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useApiAction } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { openAuthSession } from '../../../platform/openAuthSession';

export function ConnectLockerButton({ label }: { label: string }): ReactNode {
  const connection = useApiAction(async (_input: void, apiClient) => {
    const returnTo = Platform.OS === 'web' ? 'browser' : 'phone';
    const { authorizationUrl } = await apiClient.startLockerConnection({ returnTo });
    await openAuthSession(authorizationUrl, PHONE_RETURN_URL);
  });
  return <Button label={label} isLoading={connection.isPending} onPress={connection.mutate} />;
}
