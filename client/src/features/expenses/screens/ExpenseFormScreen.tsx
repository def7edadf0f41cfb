import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Screen } from '../../../components/layout/Screen';
import { ExpenseForm } from '../form/ExpenseForm';
import { ExpenseFormSkeleton } from '../form/ExpenseFormSkeleton';
import { useLedger } from '../sync/useLedger';

export function ExpenseFormScreen(): ReactNode {
  const { id: rideId, expenseId } = useLocalSearchParams<{ id: string; expenseId?: string }>();
  const { data: ledger, error, refetch } = useLedger(rideId);
  const title = expenseId ? 'Edit expense' : 'Add expense';
  if (ledger) return <ExpenseForm ledger={ledger} title={title} editedId={expenseId} />;
  return (
    <Screen title={title} navigation="close">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ExpenseFormSkeleton />}
    </Screen>
  );
}
