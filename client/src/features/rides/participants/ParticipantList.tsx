import { canShareRideInvite, canViewParticipants, isRideOpen } from '@ghatline/domain/rides/policy';
import { isCheckInOpen } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { VirtualList } from '../../../components/VirtualList';
import { useServerTime } from '../../../hooks/useServerTime';
import { OpenRideButton } from '../components/OpenRideButton';
import { RideRequestsBanner } from '../components/RideRequestsBanner';
import { listParticipantRows, type ParticipantListRow } from '../core/participantRows';
import { CheckInCard } from './CheckInCard';
import { InviteRidersPrompt } from './InviteRidersPrompt';
import { ParticipantRow } from './ParticipantRow';
import { ParticipantSheet } from './ParticipantSheet';

export function ParticipantList({
  ride,
  searchText,
}: {
  ride: Ride;
  searchText: string;
}): ReactNode {
  const [showsCheckedIn, setShowsCheckedIn] = useState(false);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const view = { isCheckInOpen: isCheckInOpen(ride, useServerTime()), showsCheckedIn, searchText };
  const selectedParticipant = ride.participants.find(({ userId }) => userId === selectedUserId);
  const canInvite = isRideOpen(ride) && canShareRideInvite(ride);

  function renderRow(row: ParticipantListRow): ReactNode {
    if (row.type === 'heading') {
      return (
        <View className="pb-2 pt-3">
          <SectionHeader title={row.title} detail={row.detail} />
        </View>
      );
    }
    return (
      <>
        {!row.isFirst && <Divider />}
        <ParticipantRow
          key={row.key}
          ride={ride}
          participant={row.participant}
          position={row.indexInSection + 1}
          isCheckInOpen={view.isCheckInOpen}
          onSelect={() => setSelectedUserId(row.participant.userId)}
        />
      </>
    );
  }

  if (!canViewParticipants(ride)) {
    return (
      <View className="px-4">
        <EmptyState
          icon={Lock}
          title="For the group only"
          message="Join the ride to see who’s going."
        >
          <OpenRideButton rideId={ride.id} />
        </EmptyState>
      </View>
    );
  }
  return (
    <>
      <VirtualList
        data={listParticipantRows(ride, view)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View className="px-4">{renderRow(item)}</View>}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            <RideRequestsBanner ride={ride} />
            {view.isCheckInOpen && searchText === '' && (
              <CheckInCard
                ride={ride}
                isExpanded={showsCheckedIn}
                onToggle={() => setShowsCheckedIn(!showsCheckedIn)}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">
            <EmptyState icon={SearchX} title="No rider found" message="Try another name or bike." />
          </View>
        }
        ListFooterComponent={
          canInvite && searchText === '' ? <InviteRidersPrompt ride={ride} /> : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      <ParticipantSheet
        ride={ride}
        participant={selectedParticipant}
        onClose={() => setSelectedUserId(undefined)}
      />
    </>
  );
}
