import type { Bike } from '@ghatline/domain/profile/bikes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { DestructiveRow } from '../../../components/sheets/DestructiveRow';

export function DeleteBikeRow({
  bike,
  onDeleted,
}: {
  bike: Bike;
  onDeleted: () => void;
}): ReactNode {
  const deletion = useApiMutation('deleteBike', {
    successText: 'Bike removed',
    onSuccess: onDeleted,
  });
  return (
    <DestructiveRow
      row={{ title: 'Remove from garage', icon: Trash }}
      title="Remove this bike?"
      message={`Your ${bike.make} ${bike.model} will no longer show on your profile or rides. Your distance stays.`}
      confirmLabel="Remove bike"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ bikeId: bike.id })}
    />
  );
}
