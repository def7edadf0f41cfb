import { formatPhone } from '@ghatline/domain/auth/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import type { LabelledAction } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useSosStore } from '../sending/sosStore';
import { GroupRow } from './GroupRow';

export function AudienceSection({ action }: { action?: LabelledAction }): ReactNode {
  const audience = useSosStore((state) => state.audience);
  if (!audience) return null;
  const { group, contacts } = audience;
  return (
    <>
      <SectionHeader title="Your live location will go to" action={action} />
      <ListCard>
        {group.riderCount > 0 && <GroupRow {...group} />}
        {contacts.map(({ name, phone }) => (
          <ListRow
            key={phone}
            leading={<Avatar id={phone} name={name} />}
            title={name}
            numberOfLines={2}
            subtitle={`SMS to ${formatPhone(phone)}`}
          />
        ))}
        {group.riderCount + contacts.length === 0 && (
          <ListRow
            leading={<IconTile icon={UserPlus} tone="amber" isRound />}
            title="Nobody yet"
            subtitle="Add a contact or join a club"
            onPress={action?.onPress}
          />
        )}
      </ListCard>
    </>
  );
}
