import { type ReactNode, useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { usePorts } from '../../../ports/Ports';
import { joinClassNames } from '../../../theme/classNames';
import { useSosStore } from '../sending/sosStore';
import {
  cancelCountdown,
  startCountdown,
  updateCountdown,
  useCountdownStore,
} from './countdownStore';

/** A shorter press is a tap. */
const HOLD_THRESHOLD_MS = 300;
/** Larger than any phone, so that a shaking finger that slides off the button keeps holding. */
const PRESS_RETENTION_OFFSET = 1000;
/**
 * Otherwise a scroll view takes the touch from a finger that moves. Android's ignores `cancelable`,
 * and React Native's default types omit `blockNativeResponder`.
 */
const RESPONDER_PROPS = { cancelable: false, blockNativeResponder: true };

/**
 * Runs the SOS countdown for as long as it is held, unless an alert is already active. It has a
 * timer of its own, since `onLongPress` never fires once the finger has moved by 10 points.
 */
export function HoldTouchable({
  className,
  onPress,
  ...touchableProps
}: PressableProps): ReactNode {
  const ports = usePorts();
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wasHeldRef = useRef(false);

  function beginHold(): void {
    clearTimeout(holdTimerRef.current);
    wasHeldRef.current = false;
    if (useSosStore.getState().ownAlert) return;
    holdTimerRef.current = setTimeout(() => {
      wasHeldRef.current = true;
      startCountdown(ports, HOLD_THRESHOLD_MS);
    }, HOLD_THRESHOLD_MS);
  }

  function releaseHold(): void {
    clearTimeout(holdTimerRef.current);
    if (useCountdownStore.getState().countdown?.isHeld) cancelCountdown();
    // The press that ends a hold is ignored, but not a screen reader's, which has no press-in.
    holdTimerRef.current = setTimeout(() => (wasHeldRef.current = false), HOLD_THRESHOLD_MS);
  }

  useEffect(
    () => () => {
      clearTimeout(holdTimerRef.current);
      // A button that unmounts, as when the ride ends, reports no release, so Cancel takes over.
      if (wasHeldRef.current) updateCountdown({ isHeld: false });
    },
    [],
  );

  return (
    <Touchable
      {...RESPONDER_PROPS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={beginHold}
      onPressOut={releaseHold}
      onPress={(event) => !wasHeldRef.current && onPress?.(event)}
      // With this handler, a browser opens no context menu under the finger.
      onLongPress={(event) => !wasHeldRef.current && onPress?.(event)}
      className={joinClassNames('web:touch-none web:select-none', className)}
      {...touchableProps}
    />
  );
}
