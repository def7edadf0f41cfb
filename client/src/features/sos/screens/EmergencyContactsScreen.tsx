import { formatPhone } from '@ghatline/domain/auth/phone';
import { type EmergencyContact, MAX_EMERGENCY_CONTACT_COUNT } from '@ghatline/domain/sos/contacts';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { IconText } from '../../../components/IconText';
import { Screen } from '../../../components/layout/Screen';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ContactSheet } from '../contacts/ContactSheet';
import { useSosAudience } from '../hooks/useSosAudience';

const PURPOSE_TEXT =
  'When you send an SOS, your contacts get an SMS with a link to your live location.';

export function EmergencyContactsScreen(): ReactNode {
  const audienceQuery = useSosAudience();
  const [sheet, setSheet] = useState<{ contact?: EmergencyContact } | null>(null);
  const contactCount = audienceQuery.data?.contacts.length ?? 0;
  const isFull = contactCount >= MAX_EMERGENCY_CONTACT_COUNT;

  return (
    <Screen
      title="Emergency contacts"
      subtitle={contactCount > 0 ? `${contactCount} of ${MAX_EMERGENCY_CONTACT_COUNT}` : undefined}
      fallbackHref="/profile"
      onRefresh={audienceQuery.refetch}
      footer={
        <Button
          label={isFull ? 'Delete one to add another' : 'Add contact'}
          icon={isFull ? undefined : Plus}
          isDisabled={isFull}
          onPress={() => setSheet({})}
        />
      }
    >
      <QueryView query={audienceQuery} skeleton={<ListSkeleton rowCount={2} isInCard />}>
        {({ contacts }) =>
          contacts.length === 0 ? (
            <EmptyState icon={HeartHandshake} title="No contacts yet" message={PURPOSE_TEXT} />
          ) : (
            <>
              <ListCard>
                {contacts.map((contact) => (
                  <ListRow
                    key={contact.id}
                    leading={<Avatar id={contact.phone} name={contact.name} />}
                    title={contact.name}
                    numberOfLines={2}
                    subtitle={formatPhone(contact.phone)}
                    onPress={() => setSheet({ contact })}
                  />
                ))}
              </ListCard>
              <IconText icon={MessageSquareText}>{PURPOSE_TEXT}</IconText>
              <IconText icon={Lock}>Other riders never see your contacts.</IconText>
            </>
          )
        }
      </QueryView>
      {sheet && <ContactSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
