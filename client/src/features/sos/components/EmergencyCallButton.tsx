import { EMERGENCY_NUMBER } from '@ghatline/domain/sos/policy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { callNumber } from '../../../platform/callNumber';

/** `children` is a second button in the same row. */
export function EmergencyCallButton({ children }: { children?: ReactElement | null }): ReactNode {
  const callButton = (
    <Button
      label={`Call ${EMERGENCY_NUMBER}`}
      icon={Phone}
      variant="dangerOutline"
      onPress={() => callNumber(EMERGENCY_NUMBER)}
    />
  );
  return (
    <View className="gap-2">
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.25} className="text-center">
        Ghatline is not an emergency service.
      </Text>
      {children ? (
        <ButtonRow>
          {callButton}
          {children}
        </ButtonRow>
      ) : (
        callButton
      )}
    </View>
  );
}
