import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { matchesConfirmation } from '../../../components/forms/typedConfirmation';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { endSession } from '../../../session/sessionStore';
import { discardAllWrites } from '../../expenses/sync/writeQueueStore';

const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { icon: UserX, text: 'Your profile goes at once, and you’re signed out everywhere.' },
  {
    icon: Users,
    text: 'You leave your clubs and rides. Any that you run pass to another rider, or close if nobody is left.',
  },
  {
    icon: Trash,
    text: 'Your locker is disconnected, and the rest of your data is erased within 30 days.',
  },
  {
    icon: IndianRupee,
    text: 'Shared rides, expenses and debts stay with the group, under “Deleted rider”.',
  },
];

/** Open while it is mounted, so that each opening asks for the word again. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [typedText, setTypedText] = useState('');
  const deletion = useApiMutation('requestDeletion', {
    successText: 'Your account is deleted',
    onSuccess() {
      discardAllWrites();
      endSession();
    },
  });
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Delete your account?"
      subtitle="This can’t be undone."
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!matchesConfirmation(typedText, CONFIRMATION_WORD)}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({})}
        />
      }
    >
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <IconTile icon={icon} tone="red" />
          <Text variant="small" className="flex-1 self-center">
            {text}
          </Text>
        </View>
      ))}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
