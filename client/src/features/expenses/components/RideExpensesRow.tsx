import { useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { describeBalance } from '../core/ledgerTexts';
import { useLedger } from '../sync/useLedger';
import { Money } from './Money';

interface RideExpensesRowProps {
  rideId: string;
  /** Shown until the ledger has loaded. */
  totalMinor: number;
}

export function RideExpensesRow({ rideId, totalMinor }: RideExpensesRowProps): ReactNode {
  // A write, such as leaving the ride, can end access. The refreshed ride then unmounts this row.
  const { data: ledger } = useLedger(rideId, { enabled: useIsMutating() === 0 });
  return (
    <ListRow
      icon={ReceiptIndianRupee}
      title="Expenses"
      subtitle={
        ledger?.balances.length
          ? describeBalance(ledger.ownBalance.amountMinor)
          : 'Split fuel, food and rooms'
      }
      trailing={<Money amountMinor={ledger?.totalMinor ?? totalMinor} />}
      hasChevron
      onPress={() => router.push(`/ride/${rideId}/expenses`)}
    />
  );
}
