import { formatAlertHeadline } from '@ghatline/domain/sos/format';
import { isAlertLive } from '@ghatline/domain/sos/policy';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { useApiQuery } from '../../../api/useApiQuery';
import { Banner } from '../../../components/Banner';
import { useCurrentUser } from '../../../session/sessionStore';
import { useSosStore } from '../sending/sosStore';

export function HomeSosBanners(): ReactNode {
  const user = useCurrentUser();
  const alerts = useApiQuery('listSosAlerts', {}).data?.items ?? [];
  const hasNoContacts = useSosStore(({ audience }) => audience?.contacts.length === 0);
  return (
    <>
      {alerts
        .filter((alert) => alert.userId !== user.id && isAlertLive(alert, getServerTimeMs()))
        .map((alert) => (
          <Banner
            key={alert.id}
            tone="red"
            icon={Siren}
            message={formatAlertHeadline(alert)}
            action={{ label: 'View', onPress: () => router.push(`/sos/${alert.id}`) }}
          />
        ))}
      {hasNoContacts && (
        <Banner
          icon={UserPlus}
          message="No emergency contacts yet"
          action={{ label: 'Add', onPress: () => router.push('/emergency-contacts') }}
        />
      )}
    </>
  );
}
