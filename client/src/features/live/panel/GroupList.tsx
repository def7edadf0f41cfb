import { listJoined } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { listGroupRows } from '../core/groupRows';
import { useGroup } from '../GroupProvider';
import { GroupRowView } from './GroupRowView';

interface GroupListProps {
  ride: Ride;
  footer: ReactElement | null;
  onSelectRider: (participantNumber: number) => void;
}

export function GroupList({ ride, footer, onSelectRider }: GroupListProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <FlashList
      data={listGroupRows(useGroup(), listJoined(ride), showsAll)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item, index }) => (
        <View className="px-4">
          {index > 0 && <Divider />}
          <GroupRowView
            row={item}
            ownUserId={ride.viewer.userId}
            showsAll={showsAll}
            onToggleAll={() => setShowsAll(!showsAll)}
            onSelectRider={onSelectRider}
          />
        </View>
      )}
      ListFooterComponent={footer}
      // Riders overtake each other, and the list must not scroll along with one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
    />
  );
}
