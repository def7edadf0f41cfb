import { NATIONAL_HIGHWAY_HELPLINE } from '@ghatline/domain/roadside/schemas';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { showErrorToast } from '../../../components/feedback/toastStore';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { callNumber } from '../../../platform/callNumber';
import { isAssistiveActivation } from '../../../platform/isAssistiveActivation';
import { usePorts } from '../../../ports/Ports';
import { AudienceSection } from '../components/AudienceSection';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { startCountdown } from '../countdown/countdownStore';
import { HoldTouchable } from '../countdown/HoldTouchable';
import { SosDial } from '../countdown/SosDial';
import { useSosAudience } from '../hooks/useSosAudience';
import { LocationAccessBanner } from './LocationAccessBanner';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Avoids the standard error state, which under the SOS button reads as if SOS had failed. */
function AudiencePreview(): ReactNode {
  const { data, error, refetch } = useSosAudience();
  if (data) {
    return (
      <AudienceSection
        action={{ label: 'Contacts', onPress: () => router.push('/emergency-contacts') }}
      />
    );
  }
  if (!error) {
    return (
      <>
        <Skeleton className="mt-2 h-4 w-1/2" />
        <ListSkeleton rowCount={3} isInCard />
      </>
    );
  }
  return (
    <Banner
      message="Couldn’t load your contacts. You can still send an SOS."
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

export function HoldToSendView(): ReactNode {
  const ports = usePorts();

  async function handlePress(event: GestureResponderEvent): Promise<void> {
    if (await isAssistiveActivation(event)) startCountdown(ports);
    else showErrorToast('Keep holding for 5 seconds to send');
  }

  return (
    <Screen title="SOS" navigation="close" footer={<EmergencyCallButton />}>
      <Text color="muted" maxFontSizeMultiplier={1.3} className="text-center">
        Hold for 5 seconds
      </Text>
      <HoldTouchable
        aria-label="Hold to send SOS"
        accessibilityHint="Starts a 5-second countdown that you can cancel"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => startCountdown(ports)}
        onPress={(event) => void handlePress(event)}
        className="mt-1 self-center rounded-full"
      >
        <SosDial>
          <Icon icon={Siren} size={48} color="white" />
          <Text
            variant="heading"
            color="white"
            maxFontSizeMultiplier={1.3}
            className="mt-2 text-center"
          >
            Hold to send
          </Text>
        </SosDial>
      </HoldTouchable>
      <IconText icon={MapPin} className="self-center">
        Sends location even if sharing is off
      </IconText>
      <LocationAccessBanner />
      <AudiencePreview />
      <Card padding="rows">
        <ListRow
          leading={<IconTile icon={Phone} isRound />}
          title={`Call ${NATIONAL_HIGHWAY_HELPLINE}`}
          subtitle="National highway helpline"
          onPress={() => callNumber(NATIONAL_HIGHWAY_HELPLINE)}
        />
      </Card>
    </Screen>
  );
}
