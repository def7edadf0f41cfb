import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { createBlankDraft, createCopyDraft } from '../core/rideDraft';
import { RideForm } from '../form/RideForm';
import { RideFormLoader } from '../form/RideFormLoader';

const HEADER_PROPS = { title: 'Create ride', navigation: 'close', fallbackHref: '/rides' } as const;

export function CreateRideScreen(): ReactNode {
  const { clubId, copyFrom } = useLocalSearchParams<{ clubId?: string; copyFrom?: string }>();
  const [openedAt] = useState(getServerTimeMs);

  if (!copyFrom) {
    return (
      <RideForm
        headerProps={HEADER_PROPS}
        draftKey={`new:${clubId ?? ''}`}
        baseDraft={createBlankDraft(clubId || null, openedAt)}
      />
    );
  }
  const headerProps = { ...HEADER_PROPS, title: 'Ride again' };
  return (
    <RideFormLoader rideId={copyFrom} headerProps={headerProps}>
      {(ride) => (
        <RideForm
          headerProps={headerProps}
          draftKey={`copy:${ride.id}`}
          baseDraft={createCopyDraft(ride, openedAt)}
        />
      )}
    </RideFormLoader>
  );
}
