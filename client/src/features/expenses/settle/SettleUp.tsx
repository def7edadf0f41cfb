import { isTransferParty } from '@ghatline/domain/expenses/transfers';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ProjectedLedger, ProjectedSettlement } from '../core/projectLedger';
import { BalancesCard } from './BalancesCard';
import { SettlementRow } from './SettlementRow';

const PAGE_SIZE = 20;

export function SettleUp({ ledger }: { ledger: ProjectedLedger }): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const payments = ledger.settlements.filter(({ paid }) => paid);
  // A debt that is marked paid keeps its position, so that a second tap cannot hit the next debt.
  const [earlierPaymentIds] = useState(() => new Set(payments.map(({ id }) => id)));
  if (ledger.settlements.length === 0) {
    return (
      <EmptyState
        icon={HandCoins}
        title="Nothing to settle"
        message="When one rider pays for others, who owes whom shows here."
      >
        <Button
          label="Add expense"
          icon={Plus}
          variant="tonal"
          size="medium"
          onPress={() => router.push(`/ride/${ledger.rideId}/expense`)}
        />
      </EmptyState>
    );
  }

  function getRank(settlement: ProjectedSettlement): number {
    const isEarlierPayment = settlement.paid && earlierPaymentIds.has(settlement.id);
    return (isTransferParty(settlement, ledger.viewer.userId) ? 0 : 2) + Number(isEarlierPayment);
  }
  const settlements = [...ledger.settlements].sort(
    (first, second) => getRank(first) - getRank(second),
  );

  return (
    <>
      <BalancesCard ledger={ledger} />
      <SectionHeader
        title="Who owes whom"
        detail={`${payments.length} of ${settlements.length} paid`}
      />
      <ListCard>
        {settlements.slice(0, rowCount).map((settlement) => (
          <SettlementRow
            key={settlement.id ?? settlement.fromUserId + settlement.toUserId}
            ledger={ledger}
            settlement={settlement}
          />
        ))}
      </ListCard>
      {settlements.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
