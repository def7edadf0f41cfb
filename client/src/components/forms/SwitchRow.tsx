import type { ReactNode } from 'react';
import { ListRow, type ListRowContent } from '../ListRow';
import { Checkable } from './Checkable';
import { SwitchIndicator } from './SwitchIndicator';

export interface SwitchRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  return (
    <Checkable role="switch" isChecked={value} isDisabled={isDisabled} onChange={onChange}>
      <ListRow {...content} trailing={<SwitchIndicator isOn={value} />} />
    </Checkable>
  );
}
