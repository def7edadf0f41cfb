import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { IconButton } from '../IconButton';
import { MaxFontScaleContext } from '../MaxFontScaleContext';
import { Text } from '../Text';
import { useGoBack } from './useGoBack';

const NAVIGATION_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;
const MAX_ACTION_FONT_SCALE = 1.25;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  navigation?: 'back' | 'close' | 'none';
  fallbackHref?: Href;
  /** Replaces going back, for a screen inside a modal. */
  onNavigate?: () => void;
  /** The root screen of a tab has a larger title and no Back button. */
  isTab?: boolean;
  /** Overrides the colour of the text and the Back button, over a picture. */
  color?: ColorToken;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  isTab = false,
  navigation = isTab ? 'none' : 'back',
  fallbackHref,
  onNavigate,
  color,
}: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack(fallbackHref);
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-end gap-x-1 px-4 py-2">
      {navigation !== 'none' && (
        <IconButton
          {...NAVIGATION_BUTTONS[navigation]}
          color={color}
          onPress={onNavigate ?? goBack}
          className="-ml-3"
        />
      )}
      {/* With large text, the actions move to a second row instead of squeezing the title. */}
      <View className="min-w-[35%] flex-1">
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'subheading'}
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color={color ?? 'muted'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <MaxFontScaleContext value={MAX_ACTION_FONT_SCALE}>{actions}</MaxFontScaleContext>
      </View>
    </View>
  );
}
