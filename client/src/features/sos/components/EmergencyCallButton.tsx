import { EMERGENCY_NUMBER } from '@ghatline/domain/sos/policy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { callNumber } from '../../../platform/callNumber';

/** Larger labels would stack the row, and the footer would cover the location on a small screen. */
const MAX_COMPACT_FONT_SCALE = 1.15;

/** `children` is a second button in the same row. */
export function EmergencyCallButton({ children }: { children?: ReactElement | null }): ReactNode {
  const maxFontScale = useIsCompactScreen() ? MAX_COMPACT_FONT_SCALE : Infinity;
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
        <MaxFontScaleContext value={maxFontScale}>
          <ButtonRow>
            {callButton}
            {children}
          </ButtonRow>
        </MaxFontScaleContext>
      ) : (
        callButton
      )}
    </View>
  );
}
