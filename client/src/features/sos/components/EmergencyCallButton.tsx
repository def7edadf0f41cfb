import { EMERGENCY_NUMBER } from '@ghatline/domain/sos/policy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { callNumber } from '../../../platform/callNumber';

/** `children` is a second button in the same row. */
export function EmergencyCallButton({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="caption" color="muted" className="text-center">
        Ghatline is not an emergency service.
      </Text>
      <View className="flex-row gap-3">
        <Button
          label={`Call ${EMERGENCY_NUMBER}`}
          icon={Phone}
          variant="dangerOutline"
          className="flex-1"
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
        {children}
      </View>
    </View>
  );
}
