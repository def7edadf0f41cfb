import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { LabelledAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With an `action`, the message and the label share one row. */
const MAX_ACTION_FONT_SCALE = 1.4;

interface BannerProps {
  message: string;
  /** One line under the message, truncated to fit. */
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole banner pressable. */
  action?: LabelledAction;
}

export function Banner({ message, detail, tone = 'amber', icon, action }: BannerProps): ReactNode {
  const color = `${tone}-text` as const;
  const content = (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-3 bg-${tone}-fill`}>
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <Text
          variant="smallLabel"
          color={color}
          maxFontSizeMultiplier={action && MAX_ACTION_FONT_SCALE}
        >
          {message}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <View className="-mr-1.5 max-w-[48%] flex-row items-center gap-0.5">
          <Text
            variant="smallLabel"
            color={color}
            maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
            className="shrink"
          >
            {action.label}
          </Text>
          <Icon icon={ChevronRight} color={color} />
        </View>
      )}
    </View>
  );
  return (
    <View role={tone === 'red' ? 'alert' : undefined}>
      {action ? (
        <Touchable onPress={() => action.onPress()} className="rounded-2xl">
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}
