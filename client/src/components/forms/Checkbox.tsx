import type { ReactNode } from 'react';
import { Checkable } from './Checkable';
import { CheckboxIndicator } from './CheckboxIndicator';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox(checkboxProps: CheckboxProps): ReactNode {
  return (
    <Checkable
      role="checkbox"
      className="h-12 w-12 items-center justify-center rounded-xl"
      {...checkboxProps}
    >
      <CheckboxIndicator isChecked={checkboxProps.isChecked} />
    </Checkable>
  );
}
