import type { Bike } from '@ghatline/domain/profile/bikes';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';

export function DeleteBikeRow({
  bike,
  onDeleted,
}: {
  bike: Bike;
  onDeleted: () => void;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useApiMutation('deleteBike', {
    successText: 'Bike removed',
    onSuccess: onDeleted,
  });
  return (
    <>
      <ListRow
        icon={Trash}
        title="Remove from garage"
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove your ${bike.make} ${bike.model}?`}
        message="It no longer shows on your profile or your rides. Your rides and distance stay."
        confirmLabel="Remove bike"
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ bikeId: bike.id })}
      />
    </>
  );
}
