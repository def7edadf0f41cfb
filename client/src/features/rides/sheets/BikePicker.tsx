import { MAX_BIKE_COUNT } from '@ghatline/domain/profile/bikes';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { DividedList } from '../../../components/DividedList';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { ListRow } from '../../../components/ListRow';
import { BikeSheet } from '../../profile/garage/BikeSheet';

interface BikePickerProps {
  value: string | null;
  onChange: (bikeId: string) => void;
}

export function BikePicker({ value, onChange }: BikePickerProps): ReactNode {
  const query = useApiQuery('listBikes', {});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items: bikes }) => (
          <DividedList>
            {bikes.length > 0 && (
              <RadioGroup
                label="Bike"
                value={value}
                onChange={onChange}
                options={bikes.map(({ id, make, model, year }) => ({
                  value: id,
                  label: `${make} ${model}`,
                  description: String(year),
                  icon: Motorbike,
                }))}
              />
            )}
            {bikes.length < MAX_BIKE_COUNT && (
              <ListRow
                icon={Plus}
                iconColor="primary"
                title="Add a bike"
                onPress={() => setIsAdding(true)}
              />
            )}
          </DividedList>
        )}
      </QueryView>
      {isAdding && <BikeSheet onSaved={onChange} onClose={() => setIsAdding(false)} />}
    </>
  );
}
