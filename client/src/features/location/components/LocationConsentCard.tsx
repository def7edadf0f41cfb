import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useLocationPermission } from '../hooks/useLocationPermission';

interface LocationConsentCardProps {
  isSharing: boolean;
  onSharingChange: (isSharing: boolean) => void;
}

function PermissionAction(): ReactNode {
  const { permission, requestPermission } = useLocationPermission();
  if (permission === 'granted') return <Pill label="Allowed" tone="green" icon={Check} />;
  if (permission === 'denied' && Platform.OS === 'web')
    return <Pill label="Blocked" tone="amber" />;
  const isDenied = permission === 'denied';
  return (
    <Button
      label={isDenied ? 'Settings' : 'Allow'}
      accessibilityLabel={isDenied ? 'Open Settings' : 'Allow location'}
      variant="tonal"
      size="medium"
      onPress={() => void (isDenied ? Linking.openSettings() : requestPermission())}
    />
  );
}

/** The system permission and the consent to share are separate: allowing one never gives the other. */
export function LocationConsentCard({
  isSharing,
  onSharingChange,
}: LocationConsentCardProps): ReactNode {
  const { permission, requestPermission } = useLocationPermission();

  function changeSharing(isOn: boolean): void {
    onSharingChange(isOn);
    if (isOn && permission === 'undetermined') void requestPermission();
  }

  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        title="Location"
        subtitle={
          permission === 'denied'
            ? 'Allow it in your settings to start rides and be found in an SOS.'
            : 'For nearby clubs, directions, and being found in an SOS.'
        }
        action={<PermissionAction />}
      />
      <SwitchRow
        icon={Users}
        title="Share my location on rides"
        subtitle="Only with your group, and only while the ride is on."
        value={isSharing}
        onChange={changeSharing}
      />
    </ListCard>
  );
}
