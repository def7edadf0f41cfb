import type { ClubRole } from '@ghatline/domain/clubs/membership';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import { MAX_SEARCH_LENGTH } from '@ghatline/domain/common/schemas';
import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { SearchField } from '../../../components/forms/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const ROLE_FILTERS: { value: ClubRole | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'admin', label: 'Admins' },
  { value: 'lead', label: 'Leads' },
  { value: 'member', label: 'Members' },
];

export function Roster({ club, onInvite }: { club: Club; onInvite: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<ClubRole>();
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useApiInfiniteQuery(
    'listClubMembers',
    { clubId: club.id, role, q, limit: MAX_PAGE_SIZE },
    { placeholderData: keepPreviousData },
  );
  const openMember = query.data?.items.find(({ userId }) => userId === openUserId);
  const isOnlyMember = club.memberCount === 1 && !searchText && !role;

  function clearFilters(): void {
    setSearchText('');
    setRole(undefined);
  }

  return (
    <>
      <PagedList
        query={query}
        getKey={({ userId }) => userId}
        renderItem={(member) => <MemberRow member={member} onPress={setOpenUserId} />}
        header={
          !isOnlyMember && (
            <View className="gap-3 pb-1 pt-3">
              <SearchField
                label="Search members"
                value={searchText}
                onChangeText={setSearchText}
                maxLength={MAX_SEARCH_LENGTH}
              />
              <ChoiceChips
                label="Filter by role"
                layout="scroll"
                options={ROLE_FILTERS}
                value={role}
                onChange={setRole}
              />
            </View>
          )
        }
        empty={
          <EmptyState icon={SearchX} title="No members found" message="Try another name or role.">
            <Button label="Show everyone" variant="outline" size="medium" onPress={clearFilters} />
          </EmptyState>
        }
        footer={
          isOnlyMember && (
            <EmptyState
              icon={UserPlus}
              title="It’s just you so far"
              message="Share the club’s link with the people you ride with."
            >
              <Button label="Invite riders" size="medium" onPress={onInvite} />
            </EmptyState>
          )
        }
      />
      {openMember && (
        <MemberSheet club={club} member={openMember} onClose={() => setOpenUserId(null)} />
      )}
    </>
  );
}
