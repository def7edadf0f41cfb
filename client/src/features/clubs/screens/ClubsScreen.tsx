import { MAX_SEARCH_LENGTH } from '@ghatline/domain/common/schemas';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/forms/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { JoinByCodeSheet } from '../../invites/components/JoinByCodeSheet';
import { RiderDirectory } from '../../profile/riders/RiderDirectory';
import { ClubDirectory } from '../components/ClubDirectory';

const TABS = [
  { value: 'clubs', label: 'Clubs' },
  { value: 'riders', label: 'Riders' },
] as const;

export function ClubsScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('clubs');
  const [searchText, setSearchText] = useState('');
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const isClubsTab = tab === 'clubs';
  const Directory = isClubsTab ? ClubDirectory : RiderDirectory;
  return (
    <Screen
      isTab
      title="Clubs"
      body="fixed"
      actions={
        <Button label="Join by code" variant="text" onPress={() => setIsCodeSheetOpen(true)} />
      }
      subheader={
        <>
          <SegmentedTabs tabs={TABS} value={tab} onChange={setTab} />
          <SearchField
            label={isClubsTab ? 'Search by club or city' : 'Search by name or city'}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_SEARCH_LENGTH}
            className="px-4 py-3"
          />
        </>
      }
      footer={
        // During a search the keyboard is open, and the results need the remaining height.
        isClubsTab &&
        searchText === '' && (
          <Button label="Create club" icon={Plus} onPress={() => router.push('/club/new')} />
        )
      }
    >
      <Directory searchText={debouncedSearchText} />
      <JoinByCodeSheet isOpen={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </Screen>
  );
}
