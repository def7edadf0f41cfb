import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

export function FormSwitchRow<Fields extends FieldValues, Values>({
  control,
  name,
  ...rowProps
}: FormBinding<Fields, Values> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...rowProps} />;
}
