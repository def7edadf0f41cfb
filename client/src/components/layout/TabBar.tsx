import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: LucideIcon }[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-border bg-surface"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabs.map(({ name, label, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              className="h-[60px] flex-1 items-center justify-center gap-1"
            >
              <Icon icon={icon} size={24} color={color} />
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
