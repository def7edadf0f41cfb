import { type ReactNode, useState } from 'react';
import { Sheet } from '../sheets/Sheet';
import type { ChoiceProps } from './choice';
import { FieldButton } from './FieldButton';
import type { FieldMessageProps } from './FieldMessage';
import { RadioGroup } from './RadioGroup';

export interface SelectFieldProps<Value> extends ChoiceProps<Value>, FieldMessageProps {
  placeholder?: string;
  isCompact?: boolean;
  className?: string;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
  ...buttonProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        {...buttonProps}
        label={label}
        value={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={label}
          options={options}
          value={value}
          onChange={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
