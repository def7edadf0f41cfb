import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * Whether the screen's queries follow the cache, which they do while it is focused. `useIsFocused`
 * would render the covered screen again before the first frame of the next one.
 */
export function useIsSubscribed(): boolean {
  const navigation = useNavigation();
  const [isSubscribed, setIsSubscribed] = useState(() => navigation.isFocused());

  useEffect(() => {
    const readFocus = (): void => setIsSubscribed(navigation.isFocused());
    // The focus can change between a render and its effects.
    readFocus();
    const removeFocusListener = navigation.addListener('focus', readFocus);
    const removeBlurListener = navigation.addListener('blur', () => startTransition(readFocus));
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isSubscribed;
}
