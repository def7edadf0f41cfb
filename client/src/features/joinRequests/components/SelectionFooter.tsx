import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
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
        <Text aria-live="polite" variant="smallLabel" maxFontSizeMultiplier={1.5}>
          {selectedCount} selected
        </Text>
        <Button label="Clear" variant="text" className="!justify-end" onPress={onClear} />
      </View>
      <ButtonRow>
        <Button label={`Decline ${selectedCount}`} variant="outline" onPress={onDecline} />
        <Button
          label={`Approve ${selectedCount}`}
          icon={Check}
          isLoading={isApproving}
          onPress={onApprove}
        />
      </ButtonRow>
    </>
  );
}
