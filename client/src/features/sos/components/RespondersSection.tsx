import type { SosAlert } from '@ghatline/domain/sos/schemas';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';

export function RespondersSection({ responders }: Pick<SosAlert, 'responders'>): ReactNode {
  if (responders.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming to help" />
      <ListCard>
        {responders.map(({ userId, name, photoUrl }) => (
          <ListRow
            key={userId}
            leading={<Avatar id={userId} name={name} photoUrl={photoUrl} />}
            title={name}
            numberOfLines={2}
            trailing={<Pill label="On the way" tone="blue" />}
          />
        ))}
      </ListCard>
    </>
  );
}
