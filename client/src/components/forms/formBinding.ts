import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a control to one field of a react-hook-form form. */
export interface FormBinding<Fields extends FieldValues, Values> {
  control: Control<Fields, unknown, Values>;
  name: FieldPath<Fields>;
}
