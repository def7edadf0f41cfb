import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useCallback, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { dismissToast, type ToastLayer, useToastStore } from './toastStore';

/** A toast covers the content, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

const EDGE_MARGIN = 12;
const SIDE_MARGIN = 16;

// Only the toast's action takes touches, so the content under the toast stays usable.
const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
});

interface ToastHostProps {
  layer: ToastLayer;
  rightInset?: number;
}

/**
 * Every screen and sheet has a host, and the frontmost one draws the toast: above a screen's pinned
 * action, or at the top of the display so that it does not cover a sheet's content.
 */
export function ToastHost({ layer, rightInset = 0 }: ToastHostProps): ReactNode {
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => {
    const frontHost = state.hosts.findLast((host) => host.layer === 'sheet') ?? state.hosts.at(-1);
    return frontHost?.id === id ? state.toast : null;
  });

  useFocusEffect(
    useCallback(() => {
      useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, { id, layer }] }));
      return () =>
        useToastStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host.id !== id) }));
    }, [id, layer]),
  );

  if (!toast) return null;
  const { message, isError, icon = CircleCheck, action } = toast;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="absolute z-20 web:mx-auto web:max-w-column flex-row rounded-xl bg-foreground"
      style={[
        styles.container,
        { left: SIDE_MARGIN, right: SIDE_MARGIN + rightInset },
        layer === 'sheet' ? { top: insets.top + EDGE_MARGIN } : { bottom: EDGE_MARGIN },
      ]}
    >
      <View
        className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3"
        style={styles.message}
      >
        <Icon icon={isError ? CircleAlert : icon} color="background" />
        <Text
          variant="small"
          weight="medium"
          color="background"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          className="justify-center px-4"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text
            variant="smallLabel"
            weight="bold"
            color="background"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
