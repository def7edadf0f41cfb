import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { TextField, type TextFieldProps } from './TextField';

export function FormTextField<Fields extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: FormBinding<Fields, Values> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
