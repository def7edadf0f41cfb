import { type Bike, MAX_BIKE_COUNT } from '@ghatline/domain/profile/bikes';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { Screen } from '../../../components/layout/Screen';
import { BikeCard, BikeCardSkeleton } from '../garage/BikeCard';
import { BikeSheet } from '../garage/BikeSheet';

export function GarageScreen(): ReactNode {
  const query = useApiQuery('listBikes', {});
  const [openSheet, setOpenSheet] = useState<{ bike?: Bike }>();
  const bikeCount = query.data?.items.length ?? 0;
  const isFull = bikeCount >= MAX_BIKE_COUNT;
  return (
    <Screen
      title="Garage"
      subtitle={bikeCount > 0 ? `${bikeCount} of ${MAX_BIKE_COUNT} bikes` : undefined}
      fallbackHref="/profile"
      onRefresh={query.refetch}
      footer={
        <Button
          label={isFull ? 'Remove one to add another' : 'Add a bike'}
          icon={isFull ? undefined : Plus}
          isDisabled={isFull}
          onPress={() => setOpenSheet({})}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup className="gap-3">
            <BikeCardSkeleton />
            <BikeCardSkeleton />
          </SkeletonGroup>
        }
      >
        {({ items: bikes }) =>
          bikes.length > 0 ? (
            bikes.map((bike) => (
              <BikeCard key={bike.id} bike={bike} onPress={() => setOpenSheet({ bike })} />
            ))
          ) : (
            <EmptyState
              icon={Motorbike}
              title="No bikes yet"
              message="Add what you ride, so your group can spot you at the meeting point."
            />
          )
        }
      </QueryView>
      {openSheet && <BikeSheet bike={openSheet.bike} onClose={() => setOpenSheet(undefined)} />}
    </Screen>
  );
}
