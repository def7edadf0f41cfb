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

const MAX_LARGE_TITLE_LENGTH = 8;
/** The header does not scroll, and must leave room for the location on a small screen. */
const MAX_FONT_SCALE = 1.15;

interface AlertHeaderProps {
  /** Precedes `title`, and is truncated separately so that `title` always shows. */
  riderName?: string;
  title: string;
  subtitle: string;
}

export function AlertHeader({ riderName, title, subtitle }: AlertHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const textProps = { color: 'white', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display';
  return (
    <View className="bg-danger" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="flex-row items-center gap-3 py-4 pl-4 pr-1">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-white">
          <Icon icon={Siren} size={24} color="danger" />
        </View>
        <View className="flex-1">
          <View accessible role="heading" aria-level={1} aria-live="assertive">
            {riderName !== undefined && (
              <Text {...textProps} variant={titleVariant} numberOfLines={2}>
                {riderName}
              </Text>
            )}
            <Text {...textProps} variant={titleVariant}>
              {title}
            </Text>
          </View>
          <Text {...textProps} isTabular>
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
