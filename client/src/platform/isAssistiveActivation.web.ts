import type { GestureResponderEvent } from 'react-native';

/** A page cannot detect a screen reader, but its clicks, like a keyboard's, have a count of 0. */
export function isAssistiveActivation({ nativeEvent }: GestureResponderEvent): Promise<boolean> {
  return Promise.resolve('detail' in nativeEvent && nativeEvent.detail === 0);
}
