import { type ReactNode, type RefObject, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClassNames } from '../../theme/classNames';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ToastHost } from '../feedback/ToastHost';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';
import { useRevealFocusedInput } from './useRevealFocusedInput';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /**
   * Replaces the standard header. With `null`, the body reaches under the status bar, and only
   * screen readers get `title`.
   */
  header?: ReactNode;
  subheader?: ReactNode;
  /** The main action, pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Replaces the offline banner and the bottom inset, on a screen that handles both itself. */
  bottomPanel?: ReactNode;
  /** The width that a toast leaves free for a control in the body's bottom right corner. */
  toastRightInset?: number;
  /** `fixed` is for a body that scrolls by itself, such as a list, or not at all. */
  body?: 'scroll' | 'scrollFullWidth' | 'fixed';
  /** Set inside a `Modal`, where the screen underneath already is the main landmark. */
  isInDialog?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  children,
  header,
  subheader,
  footer,
  bottomPanel,
  toastRightInset,
  body = 'scroll',
  isInDialog,
  onRefresh,
  scrollRef: callerScrollRef,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const revealInputProps = useRevealFocusedInput(scrollRef);
  const hasHeader = header !== null;
  const bottomInset = headerProps.isTab || bottomPanel ? 0 : insets.bottom;

  return (
    <View
      role={isInDialog ? undefined : 'main'}
      className="flex-1 bg-background"
      style={{ paddingBottom: bottomInset }}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {hasHeader && (
          <View style={{ paddingTop: insets.top }}>
            {header ?? <ScreenHeader {...headerProps} />}
            <OfflineBanner className="mb-2" />
          </View>
        )}
        {!hasHeader && Boolean(headerProps.title) && (
          <View
            accessible
            role="heading"
            aria-level={1}
            aria-label={headerProps.title}
            className="absolute h-px w-px"
          />
        )}
        {subheader}
        <View className="flex-1">
          {body === 'fixed' ? (
            children
          ) : (
            <ScrollView
              ref={scrollRef}
              {...revealInputProps}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerClassName={joinClassNames(
                'grow',
                body === 'scroll' && 'gap-3 px-4 pb-4',
                body === 'scroll' && Boolean(subheader) && 'pt-4',
              )}
            >
              {children}
            </ScrollView>
          )}
          <ToastHost layer="screen" rightInset={toastRightInset} />
        </View>
        {bottomPanel ?? (!hasHeader && <OfflineBanner />)}
        {Boolean(footer) && (
          <View
            className={joinClassNames(
              'gap-3 px-4 py-3',
              !headerProps.isTab && 'border-t border-border',
            )}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
