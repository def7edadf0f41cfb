import { AccessibilityInfo, type GestureResponderEvent } from 'react-native';

/** Whether a press came from assistive technology, which cannot hold a button. */
export function isAssistiveActivation(_event: GestureResponderEvent): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}
