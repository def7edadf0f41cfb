import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { SelectField, type SelectFieldProps } from './SelectField';

export function FormSelectField<Fields extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: FormBinding<Fields, Values> & Omit<SelectFieldProps<unknown>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
