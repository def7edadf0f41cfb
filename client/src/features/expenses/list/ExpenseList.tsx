import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { type ReactNode, useMemo, useState } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { listExpenseRows } from '../core/expenseRows';
import type { ProjectedLedger } from '../core/projectLedger';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';
import { LedgerTotalsCard } from './LedgerTotalsCard';

interface ExpenseListProps {
  ledger: ProjectedLedger;
  onRefresh: () => Promise<unknown>;
}

export function ExpenseList({ ledger, onRefresh }: ExpenseListProps): ReactNode {
  const [openKey, setOpenKey] = useState<string>();
  const items = useMemo(() => listExpenseRows(ledger), [ledger]);
  const openRow = items.find(({ key }) => key === openKey);
  return (
    <>
      <PagedList
        query={{ data: { items }, error: null, refetch: onRefresh }}
        getKey={({ key }) => key}
        renderItem={(row) => (
          <ExpenseRow ledger={ledger} row={row} onPress={() => setOpenKey(row.key)} />
        )}
        header={<LedgerTotalsCard ledger={ledger} />}
        empty={
          <EmptyState
            icon={ReceiptIndianRupee}
            title="No expenses yet"
            message="Add fuel, food and rooms as you go. It works without a signal too."
          />
        }
      />
      {openRow && (
        <ExpenseSheet ledger={ledger} row={openRow} onClose={() => setOpenKey(undefined)} />
      )}
    </>
  );
}
