import { encodeExpense } from '@ghatline/domain/expenses/shares';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../../api/useApiForm';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { generateUuid } from '../../../platform/generateUuid';
import { AmountField } from '../components/AmountField';
import { QUICK_DESCRIPTIONS } from '../components/expenseCategories';
import { createRiderOption } from '../components/riderOption';
import { expenseFormSchema, getDefaultValues } from '../core/expenseForm';
import { describeRejection } from '../core/ledgerTexts';
import { mergeRiders, type ProjectedLedger } from '../core/projectLedger';
import { submitWrite } from '../sync/submitWrite';
import { type ExpenseFormControl, SplitFields } from './SplitFields';
import { SplitStatus } from './SplitStatus';

interface QuickDescriptionsProps {
  control: ExpenseFormControl;
  onChange: (description: string) => void;
}

function QuickDescriptions({ control, onChange }: QuickDescriptionsProps): ReactNode {
  const value = useWatch({ control, name: 'description' });
  return (
    <ChoiceChips
      label="Quick choices"
      layout="scroll"
      options={QUICK_DESCRIPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

interface ExpenseFormProps {
  ledger: ProjectedLedger;
  title: string;
  editedId?: string;
}

export function ExpenseForm({
  ledger: currentLedger,
  title,
  editedId,
}: ExpenseFormProps): ReactNode {
  const [expenseId] = useState(() => editedId ?? generateUuid());
  // A rider who leaves while the form is open stays in it, so that no share vanishes unnoticed.
  const [knownRiders, setKnownRiders] = useState(currentLedger.riders);
  const ledger = { ...currentLedger, riders: mergeRiders(currentLedger.riders, knownRiders) };
  if (ledger.riders.length > knownRiders.length) setKnownRiders(ledger.riders);

  const write = ledger.writes.find(({ entry }) => entry.id === expenseId);
  const rejectionText = describeRejection(write);
  const [defaultValues] = useState(() =>
    getDefaultValues(
      ledger,
      rejectionText ? write?.entry : ledger.entries.find(({ id }) => id === expenseId),
    ),
  );
  const fallbackHref = `/ride/${ledger.rideId}/expenses`;
  const { form, submitForm, isSaving } = useApiForm({
    schema: expenseFormSchema,
    defaultValues,
    save: (fields, apiClient) =>
      submitWrite(apiClient, ledger, { expenseId, content: encodeExpense(fields, ledger.riders) }),
    successText: editedId ? 'Expense updated' : 'Expense added',
    onSuccess: useGoBack(fallbackHref),
  });
  const { control } = form;

  return (
    <Screen
      title={title}
      subtitle={ledger.title}
      navigation="close"
      fallbackHref={fallbackHref}
      footer={
        <>
          <SplitStatus control={control} />
          <Button label="Save" isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      {rejectionText !== undefined && <Banner tone="red" message={rejectionText} />}
      <AmountField control={control} name="amountMinor" autoFocus={!editedId} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What was it for?"
        autoComplete="off"
      />
      <QuickDescriptions
        control={control}
        onChange={(text) =>
          form.setValue('description', text, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormSelectField
        control={control}
        name="payerId"
        label="Paid by"
        options={ledger.riders.map(createRiderOption)}
      />
      <SplitFields form={form} riders={ledger.riders} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}
