import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { useGoBack } from './useGoBack';

interface FloatingHeaderProps {
  actions?: ReactNode;
  fallbackHref?: Href;
}

/** Round buttons over a map or a cover that reaches under the status bar. */
export function FloatingHeader({ actions, fallbackHref }: FloatingHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(fallbackHref);
  return (
    <>
      <View className="absolute left-4 z-10 mt-2" style={{ top }}>
        <IconButton icon={ArrowLeft} label="Back" variant="round" onPress={goBack} />
      </View>
      <View className="absolute right-4 z-10 mt-2 flex-row gap-2" style={{ top }}>
        {actions}
      </View>
    </>
  );
}
