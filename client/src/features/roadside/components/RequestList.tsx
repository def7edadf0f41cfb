import { formatDayAndTime } from '@ghatline/domain/common/format';
import type { RoadsideRequest } from '@ghatline/domain/roadside/schemas';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, ReactNode } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { ISSUES } from './issueOptions';

const STATUS_PILLS: Record<RoadsideRequest['status'], ComponentProps<typeof Pill>> = {
  open: { label: 'Open', tone: 'amber', icon: Clock },
  assigned: { label: 'Assigned', tone: 'green', icon: Check },
  closed: { label: 'Closed' },
};

export function RequestList({
  title,
  requests,
}: {
  title: string;
  requests: RoadsideRequest[];
}): ReactNode {
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {requests.map(({ id, issue, placeLabel, createdAt, status }) => (
          <ListRow
            key={id}
            icon={ISSUES[issue].icon}
            title={ISSUES[issue].label}
            subtitle={`${placeLabel}\n${formatDayAndTime(createdAt)}`}
            trailing={<Pill {...STATUS_PILLS[status]} />}
          />
        ))}
      </ListCard>
    </>
  );
}
