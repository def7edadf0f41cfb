import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row border-b border-border bg-background px-4">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={joinClassNames(
              '-mb-px min-h-12 flex-1 justify-center border-b-2',
              isSelected ? 'border-primary' : 'border-transparent',
            )}
          >
            <Text
              variant="smallLabel"
              color={isSelected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
