import { profileVisibilitySchema } from '@ghatline/domain/profile/schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { Card } from '../../../components/Card';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../ports/Ports';
import { setCurrentUser, useCurrentUser } from '../../../session/sessionStore';
import { setLocationSharing } from '../../tracking/tracker/trackerControls';
import { useLocationSharing } from '../../tracking/tracker/useLocationSharing';
import { VISIBILITY_TEXTS } from './visibilityTexts';

const VISIBILITY_OPTIONS = profileVisibilitySchema.options.map((value) => ({
  value,
  ...VISIBILITY_TEXTS[value],
}));

export function PrivacySettings(): ReactNode {
  const ports = usePorts();
  const locationSharing = useLocationSharing();
  const update = useApiMutation('updateProfile', {
    successText: 'Profile visibility saved',
    onSuccess: setCurrentUser,
  });
  // The new value shows while it is saved, and the old one again if the save fails.
  const { visibility: selectedVisibility } = {
    ...useCurrentUser(),
    ...(update.isPending && update.variables),
  };
  return (
    <>
      <Card padding="rows">
        <SwitchRow
          icon={MapPin}
          title="Share my location on rides"
          subtitle="Only with your group. Turning it off hides you at once."
          value={locationSharing}
          onChange={(isOn) => setLocationSharing(ports, isOn)}
        />
      </Card>
      <SectionHeader title="Who can see my profile" />
      <Text variant="small" color="muted">
        It shows your city, bikes, totals and the public rides you’re going on.
      </Text>
      <Card padding="rows">
        <RadioGroup
          label="Who can see my profile"
          options={VISIBILITY_OPTIONS}
          value={selectedVisibility}
          onChange={(visibility) => update.mutate({ visibility })}
        />
      </Card>
    </>
  );
}
