import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { Screen } from '../../../components/layout/Screen';
import { ExpenseForm } from '../form/ExpenseForm';
import { useLedger } from '../sync/useLedger';

export function ExpenseFormScreen(): ReactNode {
  const { id: rideId, expenseId } = useLocalSearchParams<{ id: string; expenseId?: string }>();
  const { data: ledger, error, refetch } = useLedger(rideId);
  if (ledger) return <ExpenseForm ledger={ledger} editedId={expenseId} />;
  return (
    <Screen title="Expense" navigation="close">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton />}
    </Screen>
  );
}
