import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, ScrollView, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ToastHost } from '../feedback/ToastHost';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import type { SheetPanelProps } from './SheetPanel';

const CLOSE_DRAG_DISTANCE = 80;

function getTouchY({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.touches[0]?.pageY ?? 0;
}

/**
 * Laid out by CSS, because the phone's bottom sheet, with Reanimated and Gesture Handler, would
 * take a quarter of the browser's script budget.
 */
export function SheetPanel({
  footer,
  isTall = false,
  children,
  ...headerProps
}: SheetPanelProps): ReactNode {
  const dragStartYRef = useRef(0);
  const [dragDistance, setDragDistance] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewport, handleViewportLayout] = useMeasuredSize();

  function finishDrag(): void {
    if (dragDistance > CLOSE_DRAG_DISTANCE) headerProps.onClose();
    setDragDistance(0);
  }

  return (
    <View className="flex-1 items-center justify-end overflow-clip bg-scrim pt-6">
      <View
        className="z-10 w-full max-w-column shrink rounded-t-3xl bg-surface motion-safe:animate-slide-up"
        style={{ flexGrow: isTall ? 1 : 0, transform: [{ translateY: dragDistance }] }}
      >
        <View
          className="touch-none"
          onTouchStart={(event) => (dragStartYRef.current = getTouchY(event))}
          onTouchMove={(event) =>
            setDragDistance(Math.max(0, getTouchY(event) - dragStartYRef.current))
          }
          onTouchEnd={finishDrag}
          onTouchCancel={() => setDragDistance(0)}
        >
          <SheetHeader {...headerProps} />
        </View>
        <View className="shrink grow" onLayout={handleViewportLayout}>
          <ScrollView
            tabIndex={0}
            contentContainerClassName={footer ? 'gap-3 px-4 pb-1' : 'gap-3 px-4 pb-3'}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        </View>
        {Boolean(footer) && (
          <SheetFooter overflowHeight={contentHeight - (viewport?.height ?? Infinity)}>
            {footer}
          </SheetFooter>
        )}
      </View>
      {/* After the panel, so that the initial focus lands in the sheet. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => headerProps.onClose()}
        className="absolute inset-0"
      />
      <ToastHost layer="sheet" />
    </View>
  );
}
