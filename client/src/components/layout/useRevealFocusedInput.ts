import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Room under the input for its field's border and message. */
const INPUT_MARGIN = 40;

/** Android scrolls a focused input into view when the keyboard shrinks its ScrollView. iOS does not. */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const offsetRef = useRef(0);
  if (Platform.OS !== 'ios') return {};

  return {
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout() {
      const scrollView = scrollRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_inputX, inputY, _inputWidth, inputHeight) => {
            const hiddenHeight = inputY + inputHeight + INPUT_MARGIN - (viewportY + viewportHeight);
            if (hiddenHeight > 0) scrollView.scrollTo({ y: offsetRef.current + hiddenHeight });
          },
        ),
      );
    },
  };
}
