import type { ReactNode } from 'react';
import { Checkable } from './Checkable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ value, ...checkableProps }: SwitchProps): ReactNode {
  return (
    <Checkable
      role="switch"
      isChecked={value}
      className="h-14 w-14 items-center justify-center rounded-xl"
      {...checkableProps}
    >
      <SwitchIndicator isOn={value} />
    </Checkable>
  );
}
