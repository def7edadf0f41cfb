import { amountTextSchema } from '@ghatline/domain/expenses/money';
import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import { isTransferParty } from '@ghatline/domain/expenses/transfers';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { generateUuid } from '../../../platform/generateUuid';
import { AmountField } from '../components/AmountField';
import { createRiderOption } from '../components/riderOption';
import type { ProjectedLedger } from '../core/projectLedger';

const paymentFormSchema = z.object({
  fromUserId: z.string(),
  toUserId: z.string().min(1, 'Choose who got the money'),
  amountMinor: amountTextSchema,
});

interface PaymentSheetProps {
  ledger: ProjectedLedger;
  onClose: () => void;
}

export function PaymentSheet({
  ledger: { rideId, viewer, riders, settlements },
  onClose,
}: PaymentSheetProps): ReactNode {
  const [id] = useState(generateUuid);
  const ownDebt = settlements.find((debt) => !debt.paid && isTransferParty(debt, viewer.userId));
  const { form, submitForm, isSaving } = useApiForm({
    schema: paymentFormSchema,
    defaultValues: {
      fromUserId: ownDebt?.fromUserId ?? viewer.userId,
      toUserId: ownDebt?.toUserId ?? '',
      amountMinor: '',
    },
    save: (values, apiClient) => apiClient.recordPayment({ rideId, id, ...values }),
    successText: 'Payment recorded',
    onSuccess: onClose,
  });
  const options = riders.filter(isLedgerMember).map(createRiderOption);

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      hasChanges={form.formState.isDirty}
      title="Record a payment"
      subtitle="A part payment, or an advance"
      footer={<Button label="Save payment" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormSelectField control={form.control} name="fromUserId" label="From" options={options} />
      <FormSelectField control={form.control} name="toUserId" label="To" options={options} />
      <AmountField
        control={form.control}
        name="amountMinor"
        hint="It moves both balances. The ride total stays the same."
      />
    </FormSheet>
  );
}
