import { formatCount } from '@ghatline/domain/common/format';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { matchesConfirmation } from '../../../components/forms/typedConfirmation';
import { useGoBack } from '../../../components/layout/useGoBack';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import type { ClubSheetProps } from './clubSheetProps';

export function DeleteClubSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const [typedName, setTypedName] = useState('');
  const deletion = useApiMutation('deleteClub', {
    successText: 'Club deleted',
    onSuccess: useGoBack('/clubs'),
  });
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Delete ${club.name}?`}
      footer={
        <Button
          label="Delete club"
          variant="danger"
          isDisabled={!matchesConfirmation(typedName, club.name)}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ clubId: club.id })}
        />
      }
    >
      <Text color="muted">
        This can’t be undone. The club closes for its {formatCount(club.memberCount, 'member')}, and
        its planned rides are cancelled. Completed rides stay in each rider’s history.
      </Text>
      <TextField
        label="Type the club’s name to confirm"
        value={typedName}
        onChangeText={setTypedName}
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
