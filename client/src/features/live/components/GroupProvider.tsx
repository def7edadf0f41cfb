import { SECOND_MS } from '@ghatline/domain/common/time';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { useFocusEffect } from 'expo-router';
import { createContext, type ReactNode, startTransition, use, useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { isPastHalfTime } from '../../guidance/core/progress';
import { getGuidance } from '../../guidance/guidanceStore';
import { useLocationStore } from '../../tracking/location/locationService';
import { getRidePositions } from '../../tracking/positions/liveStore';
import { advanceGroup, type GroupMember } from '../core/group';

const GroupContext = createContext<GroupMember[]>([]);

interface GroupProviderProps {
  ride: Ride;
  route: GuidedRoute;
  children: ReactNode;
}

/** Orders the group once a second, however many pings arrive. */
export function GroupProvider({ ride, route, children }: GroupProviderProps): ReactNode {
  const [members, setMembers] = useState<GroupMember[]>([]);

  useFocusEffect(
    useCallback(() => {
      function updateMembers(): void {
        // Location updates keep timers running while the screen is locked.
        if (AppState.currentState === 'background') return;
        const input = {
          ride,
          route,
          positions: getRidePositions(ride.id),
          ownPosition: useLocationStore.getState().position,
          ownProgress: getGuidance(ride.id).progress,
          isLateInRide: isPastHalfTime(ride, getServerTimeMs()),
          nowMs: Date.now(),
        };
        // A transition renders in slices, so that a large group never delays a touch.
        startTransition(() => setMembers((previous) => advanceGroup(previous, input)));
      }
      updateMembers();
      const timer = setInterval(updateMembers, SECOND_MS);
      return () => clearInterval(timer);
    }, [ride, route]),
  );

  return <GroupContext value={members}>{children}</GroupContext>;
}

/** The riders who have a position, from front to back. */
export function useGroup(): GroupMember[] {
  return use(GroupContext);
}
