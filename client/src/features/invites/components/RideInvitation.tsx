import { formatDayAndTime } from '@ghatline/domain/common/format';
import { errorDefinitions } from '@ghatline/domain/contract/errors';
import { formatRouteDistance } from '@ghatline/domain/maps/routeFormat';
import { formatAvailability, formatMeeting } from '@ghatline/domain/rides/format';
import { findJoinRefusal, getJoinStatus, isRideOpen } from '@ghatline/domain/rides/policy';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { RouteThumbnail } from '../../maps/components/RouteThumbnail';
import { JOIN_TEXTS } from '../../rides/core/signUpTexts';

export function RideInvitation({ code, ride }: { code: string; ride: RideHeader }): ReactNode {
  const acceptance = useApiMutation('acceptInvite', {
    successText: ({ status }) =>
      JOIN_TEXTS[status === 'pending' || status === 'waitlisted' ? status : 'joined'].result,
  });
  const refusal = findJoinRefusal(ride, true);
  const facts = [
    { icon: Calendar, text: formatDayAndTime(ride.startAt) },
    { icon: MapPin, text: formatMeeting(ride) },
    { icon: Route, text: formatRouteDistance(ride) },
    { icon: Users, text: formatAvailability(ride) },
  ];

  return (
    <Screen
      title="Invitation"
      navigation="close"
      footer={
        refusal ? (
          <Button
            label="Find another ride"
            variant="outline"
            onPress={() => router.dismissTo('/rides')}
          />
        ) : (
          <Button
            label={JOIN_TEXTS[getJoinStatus(ride)].action}
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate({ code })}
          />
        )
      }
    >
      {refusal ? (
        <Banner
          icon={Info}
          message={
            isRideOpen(ride)
              ? errorDefinitions[refusal].displayText
              : `This ride was ${ride.state}.`
          }
        />
      ) : (
        <Banner
          tone="green"
          icon={MailOpen}
          message={
            ride.state === 'active'
              ? 'You’re invited. The ride is under way.'
              : 'You’re invited to this ride'
          }
        />
      )}
      <Card padding="none">
        <RouteThumbnail url={ride.thumbnailUrl} size="wide" />
        <View className="gap-3 p-4">
          <View>
            <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.6}>
              {ride.title}
            </Text>
            {ride.clubName !== null && (
              <Text variant="small" color="muted">
                {ride.clubName}
              </Text>
            )}
          </View>
          {facts.map(({ icon, text }) => (
            <IconText key={text} icon={icon} variant="body" color="foreground" iconColor="muted">
              {text}
            </IconText>
          ))}
        </View>
      </Card>
    </Screen>
  );
}
