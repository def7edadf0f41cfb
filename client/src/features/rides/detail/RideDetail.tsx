import { canShareRideInvite, isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Deferred } from '../../../components/layout/Deferred';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { shareText } from '../../../platform/shareText';
import { useDownloadedRoute } from '../../guidance/hooks/useDownloadedRoute';
import { ExpandableRouteMap } from '../../maps/components/ExpandableRouteMap';
import { RideRequestsBanner } from '../components/RideRequestsBanner';
import { buildSummaryMessage } from '../core/completionTexts';
import { type RideSheetName, RideSheets } from '../sheets/RideSheets';
import { AttendanceCard } from './AttendanceCard';
import { CompletionSummary } from './CompletionSummary';
import { RideFooter } from './RideFooter';
import { RideHeading } from './RideHeading';
import { RideLeadsCard } from './RideLeadsCard';
import { RideStatusBanner } from './RideStatusBanner';
import { RouteStops } from './RouteStops';
import { useRideMapHeight } from './useRideMapHeight';

const FLOATING_HEADER_HEIGHT = 56;

interface RideDetailProps {
  ride: Ride;
  onRefresh: () => Promise<unknown>;
}

export function RideDetail({ ride, onRefresh }: RideDetailProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<RideSheetName | null>(null);
  const { top: topInset } = useSafeAreaInsets();
  const mapHeight = useRideMapHeight();
  useDownloadedRoute(ride);
  return (
    <Screen
      header={null}
      body="scrollFullWidth"
      // Keeps the status bar legible over the map, and over text that scrolls beneath it.
      subheader={
        <View
          className="absolute inset-x-0 top-0 z-10 bg-background opacity-90"
          style={{ height: topInset }}
        />
      }
      onRefresh={onRefresh}
      footer={<RideFooter ride={ride} onOpenSheet={setOpenSheet} />}
    >
      <FloatingHeader
        fallbackHref="/rides"
        actions={
          <>
            {isRideOpen(ride) && canShareRideInvite(ride) && (
              <IconButton
                icon={UserPlus}
                label="Invite riders"
                variant="round"
                onPress={() => setOpenSheet('invite')}
              />
            )}
            {ride.state === 'completed' && (
              <IconButton
                icon={Share2}
                label="Share this ride"
                variant="round"
                onPress={() => void shareText(buildSummaryMessage(ride))}
              />
            )}
            <IconButton
              icon={EllipsisVertical}
              label="Ride options"
              variant="round"
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <View className="border-b border-border" style={{ height: mapHeight }}>
        <ExpandableRouteMap
          title={ride.title}
          waypoints={ride.waypoints}
          route={{
            routePolyline: ride.routePolyline,
            legs: [{ offRoadRanges: ride.offRoadRanges }],
          }}
          padding={{ top: topInset + FLOATING_HEADER_HEIGHT }}
          className="flex-1"
        />
      </View>
      <View className="gap-3 p-4">
        <RideHeading ride={ride} />
        {ride.state === 'completed' && <CompletionSummary ride={ride} />}
        <RideStatusBanner ride={ride} />
        <RideRequestsBanner ride={ride} />
        {ride.state !== 'completed' && <RideLeadsCard ride={ride} />}
        <AttendanceCard ride={ride} onEditParticipation={() => setOpenSheet('participation')} />
        {ride.notes !== '' && (
          <>
            <SectionHeader title="Notes" />
            <Card>
              <Text selectable>{ride.notes}</Text>
            </Card>
          </>
        )}
        <Deferred>
          <RouteStops ride={ride} />
        </Deferred>
      </View>
      <RideSheets ride={ride} openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
}
