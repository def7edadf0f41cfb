import { parseAmount } from '@ghatline/domain/expenses/money';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { checkSplit } from '../core/expenseForm';
import type { ExpenseFormControl } from './SplitFields';

/** Pinned above Save, so that it stays in view while a long list of shares is filled in. */
export function SplitStatus({ control }: { control: ExpenseFormControl }): ReactNode {
  const { isSubmitted } = useFormState({ control });
  const [amountText, split, participantIds, shareTexts] = useWatch({
    control,
    name: ['amountMinor', 'split', 'participantIds', 'shareTexts'],
  });
  const { amountMinor } = parseAmount(amountText);
  if (!amountMinor) return null;

  const { summary, error } = checkSplit({ split, participantIds, shareTexts }, amountMinor);
  return (
    <MaxFontScaleContext value={1.4}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        {isSubmitted && Boolean(error) && (
          <View className="max-w-full">
            <FieldMessage error={error} />
          </View>
        )}
        <Text
          aria-live="polite"
          variant="smallLabel"
          color={error ? 'warning' : 'muted'}
          isTabular
          className="text-center"
        >
          {summary}
        </Text>
      </View>
    </MaxFontScaleContext>
  );
}
