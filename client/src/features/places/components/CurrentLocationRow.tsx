import type { Place } from '@ghatline/domain/maps/placeSchemas';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../ports/Ports';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { useDescribePoint } from '../hooks/useDescribePoint';

export function CurrentLocationRow({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { locationProvider } = usePorts();
  const { permission, requestPermission } = useLocationPermission();
  const describePoint = useDescribePoint();
  const lookup = useMutation({
    async mutationFn() {
      if (permission !== 'granted') await requestPermission();
      const fix = await locationProvider.getCurrentPosition();
      return fix && describePoint(fix);
    },
  });
  const hasFailed = lookup.isError || lookup.data === null;

  function selectCurrentLocation(): void {
    // A callback passed to `mutate` is dropped if the rider has moved on before the fix arrives.
    lookup.mutate(undefined, { onSuccess: (place) => place && onSelect(place) });
  }

  return (
    <ListRow
      leading={<IconTile icon={LocateFixed} tone="green" />}
      title="Use my location"
      subtitle={
        hasFailed && (
          <Text role="alert" variant="small" color="danger-text">
            {permission === 'granted'
              ? 'Couldn’t find you. Check that location is on, then try again.'
              : 'Allow location for Ghatline, then try again.'}
          </Text>
        )
      }
      trailing={lookup.isPending && <Spinner />}
      action={
        hasFailed &&
        permission === 'denied' &&
        Platform.OS !== 'web' && (
          <Button
            label="Settings"
            variant="tonal"
            size="medium"
            onPress={() => void Linking.openSettings()}
          />
        )
      }
      hasChevron={false}
      onPress={selectCurrentLocation}
    />
  );
}
