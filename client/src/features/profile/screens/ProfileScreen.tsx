import { formatPhone } from '@ghatline/domain/auth/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { useCurrentUser } from '../../../session/sessionStore';
import { SignOutRow } from '../../auth/components/SignOutRow';
import { ProfileHeader } from '../components/ProfileHeader';

export function ProfileScreen(): ReactNode {
  const { phone } = useCurrentUser();
  return (
    <Screen isTab header={<ProfileHeader />}>
      <Card padding="rows">
        <DividedList>
          <ListRow icon={Smartphone} title="Mobile number" subtitle={formatPhone(phone)} />
          <SignOutRow />
        </DividedList>
      </Card>
    </Screen>
  );
}
