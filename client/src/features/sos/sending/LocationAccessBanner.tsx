import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { LocationDeniedSheet } from '../../location/components/LocationDeniedSheet';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';

export function LocationAccessBanner(): ReactNode {
  const { permission, requestPermission } = useLocationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!permission || permission === 'granted') return null;

  const requestAccess = (): void =>
    void requestPermission().then((answer) => setIsSheetOpen(answer === 'denied'));
  return (
    <>
      <Banner
        icon={MapPinOff}
        message="Without location, an SOS can’t say where you are"
        action={{ label: 'Allow', onPress: requestAccess }}
      />
      <LocationDeniedSheet
        isOpen={isSheetOpen}
        reason="An SOS uses your location to say where you are."
        onRetry={requestAccess}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
