import { MAX_SEARCH_LENGTH } from '@ghatline/domain/clubs/endpoints';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useDebouncedValue } from '../../../api/useDebouncedValue';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/forms/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { JoinByCodeSheet } from '../../invites/components/JoinByCodeSheet';
import { ClubDirectory } from '../components/ClubDirectory';

export function ClubsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  return (
    <Screen
      isTab
      title="Clubs"
      body="fixed"
      actions={
        <Button label="Join by code" variant="text" onPress={() => setIsCodeSheetOpen(true)} />
      }
      subheader={
        <SearchField
          label="Search by club or city"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          className="px-4 pb-3"
        />
      }
      footer={<Button label="Create club" icon={Plus} onPress={() => router.push('/club/new')} />}
    >
      <ClubDirectory searchText={debouncedSearchText} />
      <JoinByCodeSheet isOpen={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </Screen>
  );
}
