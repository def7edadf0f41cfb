import { listJoined } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { type ReactElement, type ReactNode, startTransition, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { useGroup } from '../components/GroupProvider';
import { listGroupRows } from '../core/groupRows';
import { GroupRowView } from './GroupRowView';

interface GroupListProps {
  ride: Ride;
  footer: ReactElement | null;
  onSelectRider: (participantNumber: number) => void;
}

/** FlatList renders its first rows within a transition, where FlashList needs one blocking task. */
export function GroupList({ ride, footer, onSelectRider }: GroupListProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const toggleAll = (): void => startTransition(() => setShowsAll(!showsAll));
  return (
    <MaxFontScaleContext value={1.5}>
      <FlatList
        data={listGroupRows(useGroup(), listJoined(ride), showsAll)}
        keyExtractor={(row) => row.key}
        renderItem={({ item, index }) => (
          <View className="px-4">
            {index > 0 && <Divider />}
            <GroupRowView
              row={item}
              ownUserId={ride.viewer.userId}
              showsAll={showsAll}
              onToggleAll={toggleAll}
              onSelectRider={onSelectRider}
            />
          </View>
        )}
        ListFooterComponent={footer}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={3}
        tabIndex={0}
      />
    </MaxFontScaleContext>
  );
}
