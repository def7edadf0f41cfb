import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { Checkable } from './Checkable';
import type { ChoiceProps } from './choice';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <DividedList>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Checkable
              key={String(option.value)}
              role="radio"
              isChecked={isChecked}
              onChange={() => onChange(option.value)}
            >
              <ListRow
                title={option.label}
                subtitle={option.description}
                leading={option.leading}
                numberOfLines={option.leading ? 2 : undefined}
                icon={option.icon}
                iconColor={isChecked ? 'primary' : 'muted'}
                trailing={
                  <View
                    className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-primary' : 'border-muted'}`}
                  >
                    {isChecked && <View className="h-3 w-3 rounded-full bg-primary" />}
                  </View>
                }
              />
            </Checkable>
          );
        })}
      </DividedList>
    </View>
  );
}
