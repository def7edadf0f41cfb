import { getElapsedMs } from '@ghatline/domain/common/time';
import type { SosEndState } from '@ghatline/domain/sos/schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { Button } from '../../../components/Button';
import { useGoBack } from '../../../components/layout/useGoBack';
import { usePorts } from '../../../ports/Ports';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { endAlert } from './sosControls';
import type { OwnAlert } from './sosStore';

/** "I’m safe" appears under the finger that held SOS, so a second contact would end the alert. */
const TOUCH_DEBOUNCE_MS = 1500;

export function ActiveAlertActions({ raisedAt }: Pick<OwnAlert, 'raisedAt'>): ReactNode {
  const ports = usePorts();
  const goBack = useGoBack();
  const [acceptsTouches, setAcceptsTouches] = useState(
    () => getElapsedMs(raisedAt, getServerTimeMs()) >= TOUCH_DEBOUNCE_MS,
  );
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), TOUCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, []);

  function endAndClose(state: SosEndState): void {
    void endAlert(ports, state);
    goBack();
  }

  return (
    <View className="gap-3" style={{ pointerEvents: acceptsTouches ? 'auto' : 'none' }}>
      <EmergencyCallButton>
        <Button label="False alarm" variant="outline" onPress={() => endAndClose('cancelled')} />
      </EmergencyCallButton>
      <Button label="I’m safe" icon={ShieldCheck} onPress={() => endAndClose('resolved')} />
    </View>
  );
}
