import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { dismissToast, useToastStore } from './toastStore';

// Only the toast's action takes touches, so the content under the toast stays usable.
const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
});

/**
 * Draws the toast at the bottom of its parent. Each screen and sheet has a host above its footer,
 * so a toast never covers a pinned action, and it follows the rider through a navigation.
 */
export function ToastHost({ layer }: { layer: 'screen' | 'sheet' }): ReactElement | null {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useFocusEffect(
    useCallback(() => {
      useToastStore.setState(({ hostIds }) => ({
        hostIds: layer === 'sheet' ? [...hostIds, hostId] : [hostId, ...hostIds],
      }));
      return () =>
        useToastStore.setState(({ hostIds }) => ({
          hostIds: hostIds.filter((id) => id !== hostId),
        }));
    }, [hostId, layer]),
  );

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="absolute bottom-3 left-4 right-4 z-20 flex-row rounded-xl bg-foreground"
      style={styles.container}
    >
      <View
        className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3"
        style={styles.message}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
        <Text variant="small" weight="medium" color="background" className="flex-1">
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
          <Text variant="smallLabel" weight="bold" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
