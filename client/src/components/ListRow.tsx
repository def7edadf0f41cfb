import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: string;
  subtitle?: ReactNode;
  /** Shown right after the title, such as a pill. */
  titleAccessory?: ReactNode;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  leading?: ReactNode;
  /** Limits the title and the subtitle, for names that riders wrote. */
  numberOfLines?: number;
}

interface ListRowProps extends ListRowContent {
  value?: string;
  trailing?: ReactNode;
  /** A control beside the row. It is outside the row's pressable area, since controls cannot nest. */
  action?: ReactNode;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleAccessory,
  icon,
  iconColor = 'muted',
  leading,
  numberOfLines,
  value,
  trailing,
  action,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2.5">
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger-text' : iconColor} />}
      {/* A wide `trailing` wraps under the text instead of breaking the title's words. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={leading ? 'min-w-[58%] flex-1' : 'min-w-[46%] flex-1'}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="label"
              color={isDestructive ? 'danger-text' : 'foreground'}
              numberOfLines={numberOfLines ?? 4}
              className="shrink"
            >
              {title}
            </Text>
            {titleAccessory}
          </View>
          {typeof subtitle === 'string'
            ? subtitle !== '' && (
                <Text variant="small" color="muted" numberOfLines={numberOfLines}>
                  {subtitle}
                </Text>
              )
            : subtitle}
        </View>
        {value !== undefined && (
          <Text variant="small" color="muted" maxFontSizeMultiplier={1.5} className="shrink">
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </View>
  );
  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className="flex-1">
          {content}
        </Touchable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      {action}
    </View>
  );
}
