import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { LabelledAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole banner pressable. */
  action?: LabelledAction;
}

export function Banner({ message, tone = 'amber', icon, action }: BannerProps): ReactNode {
  const color = `${tone}-text` as const;
  const content = (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-3 bg-${tone}-fill`}>
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="smallLabel" color={color} className="min-w-0 flex-1">
        {message}
      </Text>
      {action && (
        <View className="max-w-[45%] flex-row items-center gap-1">
          <Text variant="smallLabel" color={color} maxFontSizeMultiplier={1.3} className="shrink">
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
