import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import { getFirstName } from '@ghatline/domain/common/format';
import { MAX_SEARCH_LENGTH } from '@ghatline/domain/common/schemas';
import { errorDefinitions } from '@ghatline/domain/contract/errors';
import { keepPreviousData } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/feedback/QueryView';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { SearchField } from '../../../components/forms/SearchField';
import { joinFacts } from '../../../components/joinFacts';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { describeRideCount } from '../core/clubTexts';
import type { ClubSheetName, ClubSheetProps } from './clubSheetProps';

/** Shown instead of leaving to a club's only admin, who can name a successor and leave at once. */
export function HandOverClubSheet({
  club,
  onClose,
  onOpenSheet,
}: ClubSheetProps & { onOpenSheet: (name: ClubSheetName) => void }): ReactNode {
  const clubId = club.id;
  const [searchText, setSearchText] = useState('');
  const [successor, setSuccessor] = useState<ClubMember>();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useApiQuery(
    'listClubMembers',
    { clubId, q },
    { placeholderData: keepPreviousData },
  );
  const leaving = useApiMutation('leaveClub', {
    successText: `You handed over ${club.name}`,
    onSuccess: onClose,
  });
  const candidates = query.data?.items.filter(({ role }) => role !== 'admin') ?? [];
  const sheetProps = { isOpen: true, onClose, title: 'You’re the only admin' };

  if (club.memberCount === 1) {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <>
            <Button label="Invite riders" onPress={() => onOpenSheet('invite')} />
            <Button
              label="Delete club"
              variant="dangerOutline"
              onPress={() => onOpenSheet('delete')}
            />
          </>
        }
      >
        <Text color="muted">
          A club needs at least one admin, and nobody else has joined yet. Invite a rider to take
          over, or delete the club.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      isTall
      footer={
        <Button
          label={
            successor
              ? `Make ${getFirstName(successor.name)} admin and leave`
              : 'Choose the new admin'
          }
          variant="danger"
          isDisabled={!successor}
          isLoading={leaving.isPending}
          onPress={() => leaving.mutate({ clubId, successorId: successor?.userId })}
        />
      }
    >
      <Banner icon={ShieldAlert} message={errorDefinitions.LAST_ADMIN.displayText} />
      <SearchField
        label="Search members"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <QueryView query={query}>
        {() =>
          candidates.length === 0 ? (
            <Text color="muted">No member has that name.</Text>
          ) : (
            <RadioGroup
              label="New admin"
              value={successor?.userId}
              onChange={(id) => setSuccessor(candidates.find(({ userId }) => userId === id))}
              options={candidates.map((member) => ({
                value: member.userId,
                label: member.name,
                description: joinFacts([
                  CLUB_ROLE_TEXTS[member.role].label,
                  describeRideCount(member),
                ]),
                leading: (
                  <Avatar id={member.userId} name={member.name} photoUrl={member.photoUrl} />
                ),
              }))}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
