import type { Place } from '@ghatline/domain/maps/placeSchemas';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { FieldButton } from '../../../components/forms/FieldButton';
import { CityPicker } from './CityPicker';

interface CityFieldProps {
  value: string | undefined;
  onChange: (city: Place) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: CityFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label="City"
        value={value}
        placeholder="Choose a city"
        trailingIcon={Search}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <CityPicker isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onChange} />
    </>
  );
}
