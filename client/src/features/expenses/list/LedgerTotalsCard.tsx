import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { RiderStack } from '../../../components/RiderStack';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { getBalanceColor } from '../components/balanceColor';
import { Money } from '../components/Money';
import { getBalanceLabel } from '../core/ledgerTexts';
import type { ProjectedLedger } from '../core/projectLedger';

export function LedgerTotalsCard({ ledger }: { ledger: ProjectedLedger }): ReactNode {
  const { paidMinor, shareMinor, amountMinor } = ledger.ownBalance;
  const riders = ledger.riders.filter(isLedgerMember);
  const maxAvatarCount = useIsNarrowScreen() ? 3 : 5;
  return (
    <Card className="mb-2 mt-4 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Money label="Ride total" variant="display" amountMinor={ledger.totalMinor} />
        <RiderStack
          riders={riders}
          maxVisibleCount={riders.length > maxAvatarCount ? maxAvatarCount - 1 : maxAvatarCount}
        />
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        <Money label="You paid" amountMinor={paidMinor} className="grow" />
        <Money label="Your share" amountMinor={shareMinor} className="grow" />
        <Money
          label={getBalanceLabel(amountMinor)}
          amountMinor={amountMinor}
          color={getBalanceColor(amountMinor)}
          className="grow"
        />
      </View>
    </Card>
  );
}
