import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Pinned under the title, such as a search field. */
  subheader?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  subheader,
  onClose,
}: SheetHeaderProps): ReactNode {
  return (
    <View className="gap-2 px-4 py-2">
      <View className="h-1 w-10 self-center rounded-full bg-input-border" />
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 py-1.5">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="small"
              color="muted"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={X}
          label="Close"
          color="muted"
          onPress={onClose}
          className="-mr-3 self-start"
        />
      </View>
      {subheader}
    </View>
  );
}
