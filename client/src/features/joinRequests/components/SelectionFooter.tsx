import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';

interface SelectionFooterProps {
  selectedCount: number;
  isApproving: boolean;
  onApprove: () => void;
  onDecline: () => void;
  onClear: () => void;
}

export function SelectionFooter({
  selectedCount,
  isApproving,
  onApprove,
  onDecline,
  onClear,
}: SelectionFooterProps): ReactNode {
  return (
    <>
      <View className="-my-2 flex-row items-center justify-between">
        <Text aria-live="polite" variant="smallLabel">
          {selectedCount} selected
        </Text>
        <Button label="Clear" variant="text" onPress={onClear} />
      </View>
      <View className="flex-row gap-3">
        <Button
          label={`Decline ${selectedCount}`}
          variant="outline"
          className="flex-1"
          onPress={onDecline}
        />
        <Button
          label={`Approve ${selectedCount}`}
          icon={Check}
          className="flex-1"
          isLoading={isApproving}
          onPress={onApprove}
        />
      </View>
    </>
  );
}
