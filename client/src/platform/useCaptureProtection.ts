import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  usePreventScreenCapture,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Keeps the app out of screenshots, recordings and the app switcher while the caller is mounted. */
export function useCaptureProtection(): void {
  usePreventScreenCapture();
  useEffect(() => {
    // On Android, the flag that blocks screenshots also blanks the app switcher.
    if (Platform.OS !== 'ios') return undefined;
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void disableAppSwitcherProtectionAsync();
  }, []);
}
