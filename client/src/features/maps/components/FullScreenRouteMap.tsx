import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { RouteMap, type RouteMapProps } from './RouteMap';

const HEADER_HEIGHT = 72;

interface FullScreenRouteMapProps extends Pick<RouteMapProps, 'waypoints' | 'route'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function FullScreenRouteMap({
  isOpen,
  onClose,
  title,
  waypoints,
  route,
}: FullScreenRouteMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
    >
      <View className="flex-1 bg-background">
        <RouteMap
          waypoints={waypoints}
          route={route}
          padding={{ top: insets.top + HEADER_HEIGHT, bottom: insets.bottom }}
          isInteractive
          className="flex-1"
        />
        <View
          className="absolute max-w-full flex-row items-center gap-2 px-4"
          style={{ top: insets.top, minHeight: HEADER_HEIGHT }}
        >
          <IconButton icon={X} label="Close map" variant="round" onPress={onClose} />
          <View className="min-h-12 shrink justify-center rounded-full border border-border bg-surface px-4">
            <Text variant="label" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
        </View>
      </View>
    </Modal>
  );
}
