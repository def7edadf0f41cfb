import { formatPhone } from '@ghatline/domain/auth/phone';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import type { LabelledAction } from '../../../components/Button';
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
            subtitle={`SMS to ${formatPhone(phone)}`}
          />
        ))}
        {group.riderCount + contacts.length === 0 && (
          <ListRow title="Nobody yet" subtitle="Add a contact, or join a ride or a club." />
        )}
      </ListCard>
    </>
  );
}
