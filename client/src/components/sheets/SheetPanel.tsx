import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, type ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ToastHost } from '../feedback/ToastHost';
import { useRevealFocusedInput } from '../layout/useRevealFocusedInput';
import { SheetFooter } from './SheetFooter';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const ANIMATION_CONFIG = { duration: 200 };
/** When the keyboard shrinks the container, the library ignores a move to an offset of 0. */
const MIN_TOP_OFFSET = 1;

export interface SheetPanelProps extends SheetHeaderProps {
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height whatever the content, so that search results do not move the sheet. */
  isTall?: boolean;
  /** The sheet stays in place when the rider closes it, because `onClose` may keep it open. */
  isCloseGuarded?: boolean;
  /** False for content with vertical gestures of its own, such as a map or a wheel. */
  isDraggable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  footer,
  isTall = false,
  isCloseGuarded = false,
  isDraggable = true,
  onClose,
  children,
  ...headerProps
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const revealInputProps = useRevealFocusedInput(scrollRef);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(
    () => ({ opacity: animatedIndex.get() + 1 }),
    [animatedIndex],
  );

  // The library's dynamic sizing measures only the scrolling content, not what is pinned around it.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [containerHeight, setContainerHeight] = useState(Infinity);
  const fullHeight = Math.ceil(headerHeight + contentHeight + footerHeight);
  const sheetHeight = Math.max(1, Math.min(fullHeight, containerHeight - MIN_TOP_OFFSET));

  // An open keyboard would cover the sheet: KeyboardAvoidingView sees only one that opens later.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const [viewport, handleViewportLayout] = useMeasuredSize();

  function closeSheet(): void {
    if (isCloseGuarded) onClose();
    else sheetRef.current?.forceClose();
  }

  return (
    <View
      className="flex-1 items-center"
      style={{ paddingTop: insets.top }}
      onAccessibilityEscape={closeSheet}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <View
        className="mt-6 w-full max-w-column flex-1"
        style={styles.column}
        testID="sheet-container"
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={[isTall ? '100%' : sheetHeight]}
          enableDynamicSizing={false}
          enableOverDrag={false}
          enableContentPanningGesture={isDraggable}
          enablePanDownToClose={!isCloseGuarded}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={null}
          backgroundComponent={null}
          onClose={onClose}
        >
          <View className="flex-1 rounded-t-3xl bg-surface">
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
              <SheetHeader {...headerProps} onClose={closeSheet} />
            </View>
            <View className="flex-1" onLayout={handleViewportLayout}>
              <BottomSheetScrollView
                ref={scrollRef}
                {...revealInputProps}
                keyboardShouldPersistTaps="handled"
              >
                <View
                  className={footer ? 'gap-3 px-4 pb-1' : 'gap-3 px-4 pb-3'}
                  onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            </View>
            <View
              style={{ paddingBottom: insets.bottom }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {Boolean(footer) && (
                <SheetFooter overflowHeight={contentHeight - (viewport?.height ?? Infinity)}>
                  {footer}
                </SheetFooter>
              )}
            </View>
          </View>
        </BottomSheet>
      </View>
      <Pressable aria-hidden onPress={closeSheet} className="absolute inset-0" />
      <ToastHost layer="sheet" />
    </View>
  );
}

const styles = StyleSheet.create({ column: { pointerEvents: 'box-none', zIndex: 1 } });
