import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { showRequestError } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { pickPhoto } from '../../../platform/pickPhoto';
import type { BikeFormFields } from '../core/bikeForm';
import { BikePicture } from './BikePicture';

interface BikePhotoFieldProps {
  bikeId: string;
  value: BikeFormFields['photo'];
  onChange: (photo: BikeFormFields['photo']) => void;
}

export function BikePhotoField({ bikeId, value, onChange }: BikePhotoFieldProps): ReactNode {
  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) onChange(photo);
  }

  return (
    <Card padding="compact" className="h-28 flex-row items-end justify-end gap-2">
      <BikePicture bikeId={bikeId} photoUrl={value?.uri} hasSun={false} />
      {value && (
        <IconButton
          icon={Trash}
          label="Remove photo"
          variant="round"
          onPress={() => onChange(null)}
        />
      )}
      <Button
        label={value ? 'Change photo' : 'Add a photo'}
        icon={Camera}
        variant="neutral"
        size="medium"
        onPress={() => void choosePhoto().catch(showRequestError)}
      />
    </Card>
  );
}
