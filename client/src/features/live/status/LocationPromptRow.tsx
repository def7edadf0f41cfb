import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { LocationDeniedSheet } from '../../location/components/LocationDeniedSheet';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { StatusRow } from './StatusRow';

/** Shown while the permission is missing, or is granted with the phone's location switched off. */
export function LocationPromptRow(): ReactNode {
  const { permission, requestPermission } = useLocationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(permission === 'denied');

  async function requestLocation(): Promise<void> {
    setIsSheetOpen(permission === 'granted' || (await requestPermission()) !== 'granted');
  }

  return (
    <StatusRow icon={MapPinOff} iconColor="amber-text" text="Location not shared">
      <Button
        label="Allow"
        accessibilityLabel="Allow location"
        variant="text"
        size="large"
        className="px-2"
        onPress={() => void requestLocation()}
      />
      <LocationDeniedSheet
        isOpen={isSheetOpen}
        reason="Directions and the group’s map need your location."
        onRetry={() => void requestLocation()}
        onClose={() => setIsSheetOpen(false)}
      />
    </StatusRow>
  );
}
