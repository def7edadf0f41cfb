import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrentUser } from '../../../session/sessionStore';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { PrivacySettings } from '../components/PrivacySettings';

export function PrivacyScreen(): ReactNode {
  const { id } = useCurrentUser();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Screen title="Privacy" fallbackHref="/profile">
      <PrivacySettings />
      <SectionHeader title="My data" />
      <ListCard>
        <ListRow
          icon={Eye}
          title="Preview my profile"
          onPress={() => router.push(`/rider/${id}`)}
        />
        <ListRow
          icon={Info}
          title="Who sees what"
          onPress={() => router.push('/privacy/who-sees-what')}
        />
        <ListRow
          icon={Trash}
          title="Request data deletion"
          subtitle="Closes your account for good"
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
