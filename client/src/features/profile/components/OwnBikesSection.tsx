import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { BikeSheet } from '../garage/BikeSheet';
import { BikeTiles } from './BikeTiles';

function openGarage(): void {
  router.push('/garage');
}

export function OwnBikesSection(): ReactNode {
  const query = useApiQuery('listBikes', {});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionHeader title="Bikes" action={{ label: 'Garage', onPress: openGarage }} />
      <QueryView query={query} skeleton={<Skeleton className="h-16 rounded-2xl" />}>
        {({ items: bikes }) =>
          bikes.length > 0 ? (
            <BikeTiles bikes={bikes} onPress={openGarage} />
          ) : (
            <Card padding="rows">
              <ListRow
                icon={Plus}
                iconColor="primary"
                title="Add your bike"
                onPress={() => setIsAdding(true)}
              />
            </Card>
          )
        }
      </QueryView>
      {isAdding && <BikeSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
