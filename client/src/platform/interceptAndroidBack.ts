import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's Back button. Returns the cleanup function for an effect. */
export function interceptAndroidBack(onPress: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
