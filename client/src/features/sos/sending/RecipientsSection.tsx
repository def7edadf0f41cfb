import { formatPhone } from '@ghatline/domain/auth/phone';
import type { RecipientStatus, SosAlert } from '@ghatline/domain/sos/schemas';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePorts } from '../../../ports/Ports';
import { GroupRow } from '../components/GroupRow';
import { groupRecipients } from '../core/recipientRows';
import { composeSosMessage } from './sosControls';

const STATUS_PILLS: Record<RecipientStatus, ComponentProps<typeof Pill>> = {
  waiting: { label: 'Waiting', tone: 'amber', icon: Clock },
  confirmed: { label: 'Alerted', tone: 'green', icon: Check },
  queued: { label: 'Sending', tone: 'amber', icon: Clock },
  retrying: { label: 'Retrying', tone: 'amber', icon: Clock },
  sent: { label: 'SMS sent', tone: 'green', icon: Check },
  failed: { label: 'Not sent', tone: 'red', icon: CircleAlert },
  skipped: { label: 'Not sent', tone: 'neutral' },
};

export function RecipientsSection({ alert }: { alert: SosAlert }): ReactNode {
  const ports = usePorts();
  const { confirmedCount, textedCount, waitingCount, namedRiders, contacts } =
    groupRecipients(alert);
  const unreachedPhones = contacts.flatMap(({ phone, status }) =>
    phone && (status === 'retrying' || status === 'failed') ? [phone] : [],
  );
  const textAction = {
    label: 'Send an SMS',
    onPress: () => composeSosMessage(ports, unreachedPhones),
  };

  const renderGroupRow = (riderCount: number, status: RecipientStatus): ReactNode =>
    riderCount > 0 && (
      <GroupRow
        riderCount={riderCount}
        names={alert.group?.names ?? []}
        trailing={<Pill {...STATUS_PILLS[status]} />}
      />
    );
  return (
    <>
      {unreachedPhones.length > 0 && (
        <Banner message="We couldn’t text all your contacts" action={textAction} />
      )}
      <SectionHeader title="Who was alerted" />
      <ListCard>
        {renderGroupRow(confirmedCount, 'confirmed')}
        {renderGroupRow(textedCount, 'sent')}
        {renderGroupRow(waitingCount, 'waiting')}
        {[...namedRiders, ...contacts].map(({ id, userId, name, photoUrl, phone, status }) => (
          <ListRow
            key={id}
            leading={<Avatar id={userId ?? phone ?? id} name={name} photoUrl={photoUrl} />}
            title={name}
            numberOfLines={2}
            subtitle={phone ? formatPhone(phone) : 'Hasn’t seen it yet'}
            trailing={<Pill {...STATUS_PILLS[status]} />}
          />
        ))}
      </ListCard>
    </>
  );
}
