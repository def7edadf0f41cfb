import { formatCount } from '@ghatline/domain/common/format';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { interceptAndroidBack } from '../../../platform/interceptAndroidBack';
import { AudienceSection } from '../components/AudienceSection';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { cancelCountdown, type Countdown, COUNTDOWN_MS } from './countdownStore';
import { SosDial } from './SosDial';

const FRAME_INTERVAL_MS = 33;

function CountdownDial({ endMs, remainingSeconds }: Countdown): ReactNode {
  const [nowMs, setNowMs] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(performance.now()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <SosDial progress={Math.min(1, 1 - (endMs - nowMs) / COUNTDOWN_MS)}>
      <Text variant="countdown" color="white" isTabular>
        {remainingSeconds}
      </Text>
    </SosDial>
  );
}

/** Covers the open screen. A modal or a new route would take the touch from the held button. */
export function CountdownOverlay({ countdown }: { countdown: Countdown }): ReactNode {
  const { isHeld, remainingSeconds } = countdown;
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const overlayRef = useRef<View>(null);

  useEffect(() => {
    if (!isHeld) overlayRef.current?.focus();
    return interceptAndroidBack(cancelCountdown);
  }, [isHeld]);

  return (
    <View
      ref={overlayRef}
      role="alertdialog"
      aria-modal
      aria-label="Sending SOS"
      tabIndex={-1}
      className="absolute inset-0 z-50 bg-background web:select-none"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, outlineWidth: 0 }}
    >
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
        <View className="items-center gap-1">
          <Text role="heading" variant="display">
            Sending SOS
          </Text>
          <Text color="muted" maxFontSizeMultiplier={1.3} className="text-center">
            {isHeld
              ? `Keep holding for ${formatCount(remainingSeconds, 'more second')}`
              : `Sending in ${formatCount(remainingSeconds, 'second')}`}
          </Text>
        </View>
        <View className="py-3">
          <CountdownDial {...countdown} />
        </View>
        {!isCompact && <AudienceSection />}
      </ScrollView>
      <View className="gap-3 border-t border-border px-4 py-3">
        <EmergencyCallButton />
        <Button label="Cancel" variant="inverse" onPress={cancelCountdown} />
      </View>
    </View>
  );
}
