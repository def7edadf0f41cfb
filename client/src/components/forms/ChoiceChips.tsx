import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** `scroll` runs across the screen's gutter. `fill` gives the chips equal widths in one row. */
  layout?: 'wrap' | 'scroll' | 'fill';
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClassNames('flex-row gap-2', layout === 'wrap' && 'flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={layout === 'fill' ? 'flex-1 !px-1' : undefined}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return chips;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
