import { formatCount, formatDay } from '@ghatline/domain/common/format';
import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import { router, useLocalSearchParams } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { shareText } from '../../../platform/shareText';
import { LedgerSkeleton } from '../components/LedgerSkeleton';
import { buildLedgerMessage } from '../core/ledgerTexts';
import { ExpenseList } from '../list/ExpenseList';
import { PaymentSheet } from '../settle/PaymentSheet';
import { SettleUp } from '../settle/SettleUp';
import { useLedger } from '../sync/useLedger';

const TABS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'settle', label: 'Settle up' },
];

export function ExpensesScreen(): ReactNode {
  const { id: rideId, tab: initialTab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const [isSettling, setIsSettling] = useState(initialTab === 'settle');
  const [isRecordingPayment, setIsRecordingPayment] = useState(false);
  const { data: ledger, error, refetch } = useLedger(rideId);
  const tabs = (
    <SegmentedTabs
      tabs={TABS}
      value={isSettling ? 'settle' : 'expenses'}
      onChange={(tab) => setIsSettling(tab === 'settle')}
    />
  );

  if (!ledger) {
    return (
      <Screen title="Expenses" subheader={tabs}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LedgerSkeleton isSettling={isSettling} />
        )}
      </Screen>
    );
  }

  const riderCount = ledger.riders.filter(isLedgerMember).length;
  return (
    <Screen
      title={ledger.title}
      subtitle={`${formatDay(ledger.startAt)} · ${formatCount(riderCount, 'rider')}`}
      actions={
        ledger.balances.length > 0 && (
          <IconButton
            icon={Share2}
            label="Share summary"
            className="-mr-3"
            onPress={() => void shareText(buildLedgerMessage(ledger))}
          />
        )
      }
      subheader={tabs}
      body={isSettling ? 'scroll' : 'fixed'}
      onRefresh={refetch}
      footer={
        isSettling ? (
          riderCount > 1 && (
            <Button
              label="Record a payment"
              icon={HandCoins}
              variant="outline"
              onPress={() => setIsRecordingPayment(true)}
            />
          )
        ) : (
          <Button
            label="Add expense"
            icon={Plus}
            onPress={() => router.push(`/ride/${rideId}/expense`)}
          />
        )
      }
    >
      {isSettling ? (
        <SettleUp ledger={ledger} />
      ) : (
        <ExpenseList ledger={ledger} onRefresh={refetch} />
      )}
      {isRecordingPayment && (
        <PaymentSheet ledger={ledger} onClose={() => setIsRecordingPayment(false)} />
      )}
    </Screen>
  );
}
