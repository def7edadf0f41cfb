import { formatDayAndTime } from '@ghatline/domain/common/format';
import type { RoadsideRequest } from '@ghatline/domain/roadside/schemas';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Headset from 'lucide-react-native/icons/headset';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { ISSUES } from './issueOptions';

const STATUS_PILLS: Record<RoadsideRequest['status'], ComponentProps<typeof Pill>> = {
  open: { label: 'Open', tone: 'amber', icon: Clock },
  assigned: { label: 'Assigned', tone: 'green', icon: Check },
  closed: { label: 'Closed' },
};

const STATUS_TEXTS = {
  open: 'Waiting for the helpline. Call if it’s urgent.',
  assigned: 'Help is arranged. Keep your phone on.',
};

function RequestCard({ request }: { request: RoadsideRequest }): ReactNode {
  const { issue, placeLabel, createdAt, status } = request;
  const pillProps = STATUS_PILLS[status];
  return (
    <Card padding="rows" className="gap-1.5 pb-4 pt-1.5">
      <ListRow
        leading={<IconTile icon={ISSUES[issue].icon} tone={pillProps.tone} />}
        title={ISSUES[issue].label}
        titleAccessory={<Pill {...pillProps} />}
        subtitle={formatDayAndTime(createdAt)}
      />
      <IconText icon={MapPin}>{placeLabel}</IconText>
      {status !== 'closed' && <IconText icon={Headset}>{STATUS_TEXTS[status]}</IconText>}
    </Card>
  );
}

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
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </>
  );
}
