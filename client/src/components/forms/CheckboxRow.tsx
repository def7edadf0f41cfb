import type { ReactNode } from 'react';
import { ListRow, type ListRowContent } from '../ListRow';
import { Checkable } from './Checkable';
import { CheckboxIndicator } from './CheckboxIndicator';

interface CheckboxRowProps extends ListRowContent {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: CheckboxRowProps): ReactNode {
  return (
    <Checkable role="checkbox" isChecked={isChecked} onChange={onChange}>
      <ListRow {...content} trailing={<CheckboxIndicator isChecked={isChecked} />} />
    </Checkable>
  );
}
