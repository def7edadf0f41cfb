import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { useGoBack } from '../../../components/layout/useGoBack';
import { Text } from '../../../components/Text';

const MAX_LARGE_TITLE_LENGTH = 12;

export function AlertHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View className="bg-danger" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="flex-row items-center gap-4 py-5 pl-4 pr-1">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-white">
          <Icon icon={Siren} size={24} color="danger" />
        </View>
        <View className="flex-1">
          <Text
            role="heading"
            aria-live="assertive"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'}
            color="white"
            numberOfLines={3}
          >
            {title}
          </Text>
          <Text color="white" isTabular>
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon={X}
          label="Close"
          size="large"
          color="white"
          className="-ml-3"
          onPress={goBack}
        />
      </View>
    </View>
  );
}
