import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/** Unsubscribing renders the covered screen, which must not delay the next one's `Deferred` parts. */
const UNSUBSCRIBE_DELAY_MS = 500;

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
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeBlurListener = navigation.addListener('blur', () => {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(readFocus), UNSUBSCRIBE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isSubscribed;
}
