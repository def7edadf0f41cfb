import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormBinding } from '../../../components/forms/formBinding';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { TextFieldProps } from '../../../components/forms/TextField';
import { getFontStyle } from '../../../theme/fontStyle';

const MAX_FONT_SCALE = 1.4;
const { fontSize } = getFontStyle({ fontSize: 24, lineHeight: 32 }, MAX_FONT_SCALE);

export function AmountField<Fields extends FieldValues, Values>(
  fieldProps: FormBinding<Fields, Values> & Pick<TextFieldProps, 'hint' | 'autoFocus'>,
): ReactNode {
  return (
    <FormTextField
      label="Amount"
      prefix="₹"
      placeholder="0"
      inputMode="decimal"
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ fontSize }}
      {...fieldProps}
    />
  );
}
