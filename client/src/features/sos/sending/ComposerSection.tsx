import { formatPhone } from '@ghatline/domain/auth/phone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePorts } from '../../../ports/Ports';
import { useCurrentUser } from '../../../session/sessionStore';
import { buildComposerText } from '../core/composerText';
import { composeSosMessage } from './sosControls';
import { type OwnAlert, useSosStore } from './sosStore';

const ROLE_LABELS = { lead: 'Ride lead', sweep: 'Sweep' };

/** Each person has a button, since some SMS apps keep only the first recipient. */
export function ComposerSection({ fix }: Pick<OwnAlert, 'fix'>): ReactNode {
  const ports = usePorts();
  const user = useCurrentUser();
  const nowMs = useServerTime();
  const { contacts = [], leads = [] } = useSosStore((state) => state.audience) ?? {};
  const people = [
    ...contacts.map(({ name, phone }) => ({
      id: phone,
      name,
      phone,
      subtitle: formatPhone(phone),
    })),
    ...leads.map(({ userId, name, phone, role }) => ({
      id: userId,
      name,
      phone,
      subtitle: ROLE_LABELS[role],
    })),
  ];
  return (
    <>
      <SectionHeader title="Send it by SMS" detail="Needs no internet" />
      <Card className="gap-3">
        <Button
          label={contacts.length > 1 ? 'Text all contacts' : 'Open SMS'}
          icon={MessageSquareText}
          variant="danger"
          onPress={() => composeSosMessage(ports)}
        />
        <View className="rounded-xl rounded-br-sm bg-neutral-fill px-3 py-2">
          <Text variant="small" color="neutral-text" selectable>
            {buildComposerText(user.name, fix, nowMs)}
          </Text>
        </View>
      </Card>
      {people.length > 0 && (
        <ListCard>
          {people.map(({ id, name, phone, subtitle }) => (
            <ListRow
              key={id}
              leading={<Avatar id={id} name={name} />}
              title={name}
              numberOfLines={2}
              subtitle={subtitle}
              trailing={
                <Button
                  label="Text"
                  accessibilityLabel={`Text ${name}`}
                  variant="neutral"
                  onPress={() => composeSosMessage(ports, [phone])}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
